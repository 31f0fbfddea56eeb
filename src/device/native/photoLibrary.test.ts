import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid} from 'react-native';
import {setPlatform} from '../../../test/support/setPlatform';
import {photoLibrary} from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

const IMAGE_URI = 'file:///card.png';
const saveAsset = jest.mocked(CameraRoll.saveAsset);

describe('on iOS', () => {
  const requestPermission = jest.mocked(iosRequestAddOnlyGalleryPermission);

  beforeEach(() => {
    setPlatform('ios');
    requestPermission.mockResolvedValue('granted');
  });

  test('add-only access saves the image', async () => {
    expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(saveAsset).toHaveBeenCalledWith(IMAGE_URI, {type: 'photo'});
  });

  test.each(['denied', 'blocked', 'unavailable'])(
    'the status %s saves nothing',
    async status => {
      requestPermission.mockResolvedValue(status);

      expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('permissionDenied');
      expect(saveAsset).not.toHaveBeenCalled();
    },
  );

  test('an image that was saved but cannot be read back counts as saved', async () => {
    saveAsset.mockRejectedValueOnce({
      code: 'E_UNABLE_TO_SAVE',
      domain: 'RCTErrorDomain',
    });

    expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  });

  test('a PhotoKit failure rejects', async () => {
    const error = {code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain'};
    saveAsset.mockRejectedValueOnce(error);

    await expect(photoLibrary.saveImage(IMAGE_URI)).rejects.toBe(error);
  });
});

describe('on Android', () => {
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

  test('API level 29 saves without asking', async () => {
    setPlatform('android', 29);

    expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'saved'],
    ['denied', 'permissionDenied'],
    ['never_ask_again', 'permissionDenied'],
  ])(
    'at API level 28, the status %s resolves to %s',
    async (status, expected) => {
      setPlatform('android', 28);
      requestPermission.mockResolvedValue(status);

      expect(await photoLibrary.saveImage(IMAGE_URI)).toBe(expected);
    },
  );
});
