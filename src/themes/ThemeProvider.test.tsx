import { renderAsync, screen } from '@testing-library/react-native';

import { TextButton } from '../components/buttons/TextButton';
import { darkColors, lightColors } from './colors';
import type { ThemePreference } from './theme';
import { ThemeProvider } from './ThemeProvider';

function buildButton(preference: ThemePreference, isLarge: boolean) {
  return (
    <ThemeProvider preference={preference} isLarge={isLarge}>
      <TextButton label="Save" onPress={jest.fn()} />
    </ThemeProvider>
  );
}

it.each([
  ['dark', darkColors],
  ['light', lightColors],
] as const)('applies the %s preference', async (preference, colors) => {
  await renderAsync(buildButton(preference, false));

  expect(screen.getByText('Save')).toHaveStyle({ color: colors.success });
});

it('enlarges mounted text and tap targets when large controls are turned on', async () => {
  await renderAsync(buildButton('dark', false));

  await screen.rerenderAsync(buildButton('dark', true));

  expect(screen.getByText('Save')).toHaveStyle({ fontSize: 16 * 1.3 });
  expect(screen.getByRole('button')).toHaveStyle({ minWidth: 56, minHeight: 56 });
});
