import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { passwordOfferShown } from '../redux/session/session-slice';
import type { StackParams } from '../types/navigation';

/** Opens the Password screen once after a sign-in by link, if the user needs a password. */
export function usePasswordOffer(
  navigation: NavigationContainerRef<StackParams>,
  isNavigationReady: boolean,
): void {
  const dispatch = useAppDispatch();
  const isOfferDue = useAppSelector(state => state.session.magicLinkSignIn?.isPasswordOfferDue);

  useEffect(() => {
    if (isNavigationReady && isOfferDue) {
      navigation.navigate('Password', { isOffer: true });
      dispatch(passwordOfferShown());
    }
  }, [dispatch, isNavigationReady, isOfferDue, navigation]);
}
