import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Provider } from 'react-redux';

import { ToastProvider } from '../../components/feedback/ToastProvider';
import { useDevice } from '../../device/device-context';
import { useAppSelector } from '../../redux/hooks';
import type { AppStore } from '../../redux/store';
import { ThemeProvider } from '../../themes/ThemeProvider';
import { AppLock } from '../lock/AppLock';

/** Provides the store, and the contexts that depend on its preferences. */
export function StoreProviders({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  return (
    <Provider store={store}>
      <PreferredThemeProvider>
        <AppLock>
          <ToastProvider>{children}</ToastProvider>
        </AppLock>
      </PreferredThemeProvider>
    </Provider>
  );
}

function PreferredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme, large_ui } = useAppSelector(state => state.preferences);
  const { systemAppearance } = useDevice();

  useLayoutEffect(() => systemAppearance.setColorScheme(theme), [systemAppearance, theme]);

  return (
    <ThemeProvider preference={theme} isLarge={large_ui}>
      {children}
    </ThemeProvider>
  );
}
