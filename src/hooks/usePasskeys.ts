import {
  assertionSchema,
  registrationSchema,
} from '@bambalina/core/accounts/passkeyRoutes';
import type {SignInResult} from '@bambalina/core/accounts/routes';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {viewerKeys} from '../services/queryKeys';
import {useDescribeError} from './useDescribeError';
import {useServices} from './useServices';
import {useUserId} from './useSession';

/** The system's passkey prompt failed, for a reason other than a cancellation. */
class CeremonyError extends Error {}

function throwCeremonyError(error: unknown): never {
  throw new CeremonyError(String(error));
}

function usePasskeysKey() {
  return [...viewerKeys.root(useUserId()), 'passkeys'];
}

export function usePasskeys() {
  const {api} = useServices();
  return useQuery({
    queryKey: usePasskeysKey(),
    queryFn: async () => (await api.call('listPasskeys', {})).items,
  });
}

function useCeremony(runCeremony: () => Promise<void>, failureMessage: string) {
  const describeError = useDescribeError();
  const {mutate, isPending, error} = useMutation({mutationFn: runCeremony});
  const message =
    error instanceof CeremonyError ? failureMessage : describeError(error);
  return {
    start: () => mutate(),
    isPending,
    errorMessage: error ? message : undefined,
  };
}

export function useAddPasskey(onAdded: () => void) {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const {passkeys} = useDevice();
  const queryKey = usePasskeysKey();
  return useCeremony(async () => {
    const options = await api.call('startPasskeyRegistration', {});
    const credential = await passkeys
      .createCredential(options)
      .catch(throwCeremonyError);
    if (credential) {
      await api.call('addPasskey', {
        body: registrationSchema.parse(credential),
      });
      await queryClient.invalidateQueries({queryKey});
      onAdded();
    }
  }, t('passkeys.addFailed'));
}

export function usePasskeySignIn(
  onVerified: (result: SignInResult) => Promise<void>,
) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {passkeys} = useDevice();
  return useCeremony(async () => {
    const options = await api.call('startPasskeySignIn', {});
    const assertion = await passkeys
      .getAssertion(options)
      .catch(throwCeremonyError);
    if (assertion) {
      const body = assertionSchema.parse(assertion);
      await onVerified(await api.call('signInWithPasskey', {body}));
    }
  }, t('passkeys.signInFailed'));
}

export function useRemovePasskey() {
  const {api, queryClient} = useServices();
  const queryKey = usePasskeysKey();
  return useMutation({
    mutationFn: (id: string) => api.call('removePasskey', {params: {id}}),
    onSettled: () => queryClient.invalidateQueries({queryKey}),
  });
}
