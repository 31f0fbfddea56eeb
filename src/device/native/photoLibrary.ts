import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {z} from 'zod';
import type {PhotoLibrary} from '../Device';

/** From this API level, adding to MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/**
 * After a successful save on iOS, camera-roll fetches the new asset, which
 * add-only access forbids. A failed save carries PhotoKit's domain instead.
 */
const readBackErrorSchema = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  domain: z.literal('RCTErrorDomain'),
});

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    const status = await iosRequestAddOnlyGalleryPermission();
    return status === 'granted' || status === 'limited';
  }
  if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  return status === 'granted';
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(imageUri) {
    if (!(await requestAddPermission())) {
      return 'permissionDenied';
    }
    try {
      await CameraRoll.saveAsset(imageUri, {type: 'photo'});
    } catch (error) {
      if (!readBackErrorSchema.safeParse(error).success) {
        throw error;
      }
    }
    return 'saved';
  },
};
