import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {Passkeys, WebAuthnJson} from '../Device';

async function runCeremony(
  ceremony: Promise<object>,
): Promise<WebAuthnJson | null> {
  try {
    // WebAuthn's JSON encoding requires two fields that the library may omit.
    return {
      type: 'public-key',
      clientExtensionResults: {},
      ...(await ceremony),
    };
  } catch (rejection) {
    // The library rejects with plain objects, not with Error instances.
    const {error: code, message} = rejection as PasskeyError;
    if (code === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey ceremony failed with ${code}: ${message}`);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    runCeremony(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getAssertion: options =>
    runCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
