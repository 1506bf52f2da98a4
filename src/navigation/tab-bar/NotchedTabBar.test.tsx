import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { NotchedTabBar } from './NotchedTabBar';

const Tab = createBottomTabNavigator();
const onActionPress = jest.fn();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <NotchedTabBar
      {...props}
      action={{ label: 'Check in', tone: 'primary', onPress: onActionPress }}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(
    <NavigationContainer>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Schedule">{() => <Text>Jobs</Text>}</Tab.Screen>
        <Tab.Screen name="Messages" options={{ tabBarBadge: 3 }}>
          {() => <Text>Conversation</Text>}
        </Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>,
  );
});

it('includes the badge count in the name of a tab', () => {
  expect(screen.getByRole('tab', { name: 'Messages, 3' })).toBeOnTheScreen();
});

it('selects a pressed tab', () => {
  fireEvent.press(screen.getByRole('tab', { name: /Messages/ }));

  expect(screen.getByRole('tab', { name: /Messages/ })).toBeSelected();
  expect(screen.getByText('Conversation')).toBeOnTheScreen();
});

it('runs the centre action', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Check in' }));

  expect(onActionPress).toHaveBeenCalledTimes(1);
});
