import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useAppNavigation} from '../navigation/routes';
import {useServices} from './useServices';

/** Null for a guest. */
export function useCurrentUser(): CurrentUser | null {
  return useStore(useServices().stores.session, state => state.user);
}

export function useUserId(): string | null {
  return useStore(
    useServices().stores.session,
    state => state.user?.id ?? null,
  );
}

/**
 * Returns a function that runs `action` now, or after sign-in for a guest. The
 * action must set a value, not toggle it: the account may already hold it.
 */
export function useRunSignedIn(): (action: () => void) => void {
  const {session} = useServices();
  const navigation = useAppNavigation();
  return useCallback(
    action => {
      if (session.getUserId()) {
        action();
        return;
      }
      session.setActionAfterSignIn(action);
      navigation.navigate('SignIn');
    },
    [session, navigation],
  );
}
