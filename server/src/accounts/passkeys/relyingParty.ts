import type {Settings} from '../../settings';

export function getRelyingPartyId({PUBLIC_URL}: Settings): string {
  return new URL(PUBLIC_URL).hostname;
}

/** Android reports the app's signing certificate as the origin; iOS reports the domain. */
function toAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** What both WebAuthn ceremonies require of a credential. */
export function getVerificationOptions(settings: Settings) {
  const {PUBLIC_URL, ANDROID_CERT_FINGERPRINTS = []} = settings;
  return {
    expectedRPID: getRelyingPartyId(settings),
    expectedOrigin: [
      PUBLIC_URL,
      ...ANDROID_CERT_FINGERPRINTS.map(toAndroidOrigin),
    ],
    requireUserVerification: true,
  };
}
