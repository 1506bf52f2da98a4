import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { readPhotoDraft } from '../redux/attachments/attachment-thunks';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectRole, selectUserId } from '../redux/session/session-selectors';

/** Reopens a photo review that a restart or a sign-out interrupted. */
export function usePhotoDraftRecovery(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const role = useAppSelector(selectRole);
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (role === 'worker' && dispatch(readPhotoDraft())) {
      navigation.navigate('PhotoReview');
    }
  }, [dispatch, navigation, role, userId]);
}
