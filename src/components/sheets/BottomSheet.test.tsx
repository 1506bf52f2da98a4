import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { BottomSheet } from './BottomSheet';

function buildSheets(visibleTitle: string) {
  return (
    <>
      {['Second', 'First'].map(title => (
        <BottomSheet
          key={title}
          title={title}
          isVisible={title === visibleTitle}
          onClose={jest.fn()}
        />
      ))}
    </>
  );
}

it('presents a sheet only after the previous one has been dismissed', async () => {
  jest.useFakeTimers();
  renderComponent(buildSheets('First'));

  screen.rerender(buildSheets('Second'));

  expect(screen.queryByText('Second')).toBeNull();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
