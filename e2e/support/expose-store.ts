import type { StoreEnhancer } from '@reduxjs/toolkit';

import type { AppStore } from '../../src/redux/store';

declare global {
  interface Window {
    appStore: AppStore;
  }
}

/**
 * Runs in the page before the app, and sets `window.appStore` through the Redux DevTools hook.
 * The layout checks use it to switch large controls offline or signed out, without navigating.
 */
export function exposeStore(): void {
  function composeEnhancers(...enhancers: StoreEnhancer[]): StoreEnhancer {
    return createStore => (reducer, preloadedState) => {
      const createEnhancedStore = enhancers.reduceRight(
        (next, enhance) => enhance(next),
        createStore,
      );
      const appStore = createEnhancedStore(reducer, preloadedState);
      Object.assign(window, { appStore });
      return appStore;
    };
  }
  Object.assign(window, { __REDUX_DEVTOOLS_EXTENSION_COMPOSE__: () => composeEnhancers });
}
