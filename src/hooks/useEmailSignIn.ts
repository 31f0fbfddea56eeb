import type {ProfileFields} from '@bambalina/core/accounts/fields';
import {RefusalError} from '../services/apiErrors';
import {useServices} from './useServices';

export function useEmailSignIn() {
  const {api} = useServices();

  async function createProfile(token: string, body: ProfileFields) {
    try {
      return await api.call('createProfile', {body, token});
    } catch (error) {
      // An earlier attempt succeeded, but its response was lost.
      if (error instanceof RefusalError && error.code === 'profile_exists') {
        return api.call('updateCurrentUser', {body, token});
      }
      throw error;
    }
  }

  return {
    sendCode: (email: string) => api.call('sendEmailCode', {body: {email}}),
    verifyCode: (body: {email: string; code: string}) =>
      api.call('verifyEmailCode', {body}),
    createProfile,
  };
}
