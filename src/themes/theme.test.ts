import { createTheme } from './theme';

function buildTheme({ isLarge = false, width = 390, height = 844, fontScale = 1 }) {
  return createTheme({ isDark: true, isLarge }, { width, height, fontScale, scale: 3 });
}

it.each([
  [{ fontScale: 0.8 }, 20],
  [{ fontScale: 1.2 }, 24],
  [{ isLarge: true }, 26],
  [{ isLarge: true, fontScale: 2 }, 30],
])('with %j, a medium icon is %d pt', (options, expectedSize) => {
  expect(buildTheme(options).sizes.icon.md).toBe(expectedSize);
});

it.each([
  [{ isLarge: true }, { isNarrow: false, isShort: false }],
  [
    { width: 320, height: 568 },
    { isNarrow: false, isShort: true },
  ],
  [{ fontScale: 2 }, { isNarrow: true, isShort: true }],
])('with %j, the window is %j', (options, expected) => {
  expect(buildTheme(options)).toMatchObject(expected);
});
