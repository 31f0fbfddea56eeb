import type {Passkeys} from '../../../src/device/Device';

export const passkeys: Passkeys = {
  isSupported: () => false,
  createCredential: async () => null,
  getAssertion: async () => null,
};
