import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/feedback/toast-context';

/** Returns a function that confirms a write and closes the screen, unless the user has left it. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const { showToast } = useToast();

  return message => {
    showToast(message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
