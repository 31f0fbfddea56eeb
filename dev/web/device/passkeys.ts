import type {Passkeys, WebAuthnJson} from '../../../src/device/Device';

/** WebAuthn reports a cancellation and a timeout with the same NotAllowedError. */
async function runCeremony(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential
      ? {...credential.toJSON()}
      : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () =>
    'PublicKeyCredential' in window &&
    'parseRequestOptionsFromJSON' in PublicKeyCredential,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return runCeremony(navigator.credentials.create({publicKey}));
  },
  getAssertion(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return runCeremony(navigator.credentials.get({publicKey}));
  },
};
