import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button, View } from 'react-native';

import { renderComponent } from '../../dev/testing/render-component';
import { ScreenHeader } from '../components/headers/ScreenHeader';
import { DiscardChangesSheet } from '../components/sheets/DiscardChangesSheet';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function Editor({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { allowRemoval, discardSheetProps } = useDiscardGuard(isDirty);

  function saveForm() {
    allowRemoval();
    navigation.goBack();
  }

  return (
    <>
      <ScreenHeader title="Editor" />
      <Button title="Save" onPress={saveForm} />
      <DiscardChangesSheet {...discardSheetProps} />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['leaves an unchanged form', false, ['Back'], false],
  ['stays when the user keeps editing', true, ['Back', 'Keep editing'], true],
  ['leaves when the user discards the changes', true, ['Back', 'Discard changes'], false],
  ['leaves without asking after a save', true, ['Save'], false],
])('%s', async (_name, isDirty, buttonNames, isEditorExpected) => {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <View />}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <Editor isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  for (const name of buttonNames) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }

  expect(screen.queryByText('Editor') !== null).toBe(isEditorExpected);
});
