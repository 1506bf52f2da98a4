import { act } from '@testing-library/react-native';

import { renderWithStore } from '../../../dev/testing/render-with-store';
import { themeChanged } from '../../redux/preferences/preferences-slice';

it("applies the chosen theme to the system's dialogs", async () => {
  const { device, store } = await renderWithStore(<></>);
  const setColorScheme = jest.spyOn(device.systemAppearance, 'setColorScheme');

  act(() => {
    store.dispatch(themeChanged('light'));
  });

  expect(setColorScheme).toHaveBeenCalledWith('light');
});
