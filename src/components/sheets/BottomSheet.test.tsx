import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { BottomSheet } from './BottomSheet';

function buildSheets(...visibleTitles: string[]) {
  return (
    <>
      {['Second', 'First'].map(title => (
        <BottomSheet
          key={title}
          title={title}
          isVisible={visibleTitles.includes(title)}
          onClose={jest.fn()}
        />
      ))}
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('presents a sheet only after the previous one has been dismissed', async () => {
  renderComponent(buildSheets('First'));

  screen.rerender(buildSheets('Second'));

  expect(screen.queryByText('Second')).toBeNull();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('defers a sheet that is requested while another is presented', async () => {
  renderComponent(buildSheets('First'));

  screen.rerender(buildSheets('First', 'Second'));
  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

it('presents a deferred sheet when the presented one closes', async () => {
  renderComponent(buildSheets('First'));
  screen.rerender(buildSheets('First', 'Second'));

  screen.rerender(buildSheets('Second'));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('hides a sheet while another screen covers its screen', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  renderComponent(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings">{() => buildSheets('First')}</Stack.Screen>
        <Stack.Screen name="Sync">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('First');

  act(() => navigation.navigate('Sync'));
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();

  act(() => navigation.goBack());
  expect(await screen.findByText('First')).toBeOnTheScreen();
});
