import {Passkey} from 'react-native-passkey';
import {passkeys} from './passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: {create: jest.fn(), get: jest.fn()},
}));

const OPTIONS = {challenge: 'Y2hhbGxlbmdl'};

describe.each([
  ['createCredential', jest.mocked(Passkey.create)],
  ['getAssertion', jest.mocked(Passkey.get)],
] as const)('%s', (methodName, nativeCeremony) => {
  test('a completed ceremony resolves to WebAuthn JSON', async () => {
    nativeCeremony.mockResolvedValue({id: 'abc', rawId: 'abc', response: {}});

    expect(await passkeys[methodName](OPTIONS)).toEqual({
      id: 'abc',
      rawId: 'abc',
      response: {},
      type: 'public-key',
      clientExtensionResults: {},
    });
    expect(nativeCeremony).toHaveBeenCalledWith(OPTIONS);
  });

  test('a cancelled ceremony resolves to null', async () => {
    nativeCeremony.mockRejectedValue({error: 'UserCancelled', message: ''});

    expect(await passkeys[methodName](OPTIONS)).toBeNull();
  });

  test('a failed ceremony rejects with an Error', async () => {
    nativeCeremony.mockRejectedValue({error: 'BadConfiguration', message: ''});

    await expect(passkeys[methodName](OPTIONS)).rejects.toThrow(
      'BadConfiguration',
    );
  });
});
