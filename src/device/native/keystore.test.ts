import {setGenericPassword} from 'react-native-keychain';
import {keystore} from './keystore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => items.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      items.set(service, {username, password});
      return {service};
    }),
    resetGenericPassword: async ({service}) => items.delete(service),
  };
});

test('a stored token is read back', async () => {
  await keystore.setToken('token-1');

  expect(await keystore.getToken()).toBe('token-1');
});

test('a removed token reads as null', async () => {
  await keystore.setToken('token-1');

  await keystore.removeToken();

  expect(await keystore.getToken()).toBeNull();
});

test('a write that the keychain refuses rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keystore.setToken('token-1')).rejects.toThrow('did not store');
});
