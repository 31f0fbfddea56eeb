import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickers} from './pickers';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

describe('pickImage', () => {
  const PHOTO = {uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', fileSize: 2048};

  test('a picked photo is uploaded by URI in the field "file"', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [PHOTO]});
    const append = jest.spyOn(FormData.prototype, 'append');

    (await pickers.pickImage()).toFormData();

    expect(append).toHaveBeenCalledWith(
      'file',
      expect.objectContaining({uri: PHOTO.uri, name: 'a.jpg'}),
    );
  });

  test('the picker is asked to re-encode, which turns HEIC into JPEG', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [PHOTO]});

    await pickers.pickImage();

    const [options] = jest.mocked(launchImageLibrary).mock.lastCall;
    expect(options.quality).toBeLessThan(1);
    expect(options.assetRepresentationMode).toBe('compatible');
  });

  test('cancelling resolves to null', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await pickers.pickImage()).toBeNull();
  });

  test.each(['permission', 'others'])(
    'the error code %s rejects',
    async errorCode => {
      jest.mocked(launchImageLibrary).mockResolvedValue({errorCode});

      await expect(pickers.pickImage()).rejects.toThrow(errorCode);
    },
  );
});

describe('pickSpreadsheet', () => {
  test('a picked file reports its name and size', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://docs/1', name: 'season.csv', size: 90},
      ]);

    expect(await pickers.pickSpreadsheet()).toMatchObject({
      name: 'season.csv',
      byteCount: 90,
    });
  });

  test('cancelling resolves to null', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickers.pickSpreadsheet()).toBeNull();
  });

  test('any other error rejects', async () => {
    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
    jest.mocked(pick).mockRejectedValue(error);

    await expect(pickers.pickSpreadsheet()).rejects.toBe(error);
  });
});
