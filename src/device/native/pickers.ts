import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {PickedFile, Pickers} from '../Device';

const IMAGE_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  // With a quality below 1, both platforms re-encode HEIC as JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.plainText,
  Platform.OS === 'ios'
    ? 'public.tab-separated-values-text'
    : 'text/tab-separated-values',
].flat();

function createPickedFile(
  uri: string,
  name: string,
  byteCount: number | null,
): PickedFile {
  return {
    name,
    byteCount,
    toFormData() {
      const formData = new FormData();
      // The server detects the format from the bytes. The reported type is
      // unreliable: Android keeps `image/heic` for a photo re-encoded as JPEG.
      formData.append('file', {uri, name, type: 'application/octet-stream'});
      return formData;
    },
  };
}

export const pickers: Pickers = {
  async pickImage() {
    const {didCancel, assets, errorCode, errorMessage} =
      await launchImageLibrary(IMAGE_OPTIONS);
    if (didCancel) {
      return null;
    }
    const {uri, fileName = 'image', fileSize = null} = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no image: ${errorMessage ?? errorCode}`,
      );
    }
    return createPickedFile(uri, fileName, fileSize);
  },

  async pickSpreadsheet() {
    try {
      const [{uri, name, size}] = await pick({type: SPREADSHEET_TYPES});
      return createPickedFile(uri, name ?? 'spreadsheet', size);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
