import {Linking} from 'react-native';
import Share from 'react-native-share';
import {setPlatform} from '../../../test/support/setPlatform';
import {createSharing} from './sharing';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    open: jest.fn(),
    shareSingle: jest.fn(),
    isPackageInstalled: jest.fn(),
  },
  Social: {InstagramStories: 'instagramstories'},
}));

const APP_ID = '1234567890';
const STORY = {
  imageUri: 'file:///card.png',
  linkUrl: 'https://theatre.example/p/1',
};
const FILE = {
  name: 'diary.csv',
  mimeType: 'text/csv; charset=utf-8',
  content: 'Teatro Colón 🎭',
};

function setInstagramInstalled(isInstalled: boolean) {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(isInstalled);
  jest.mocked(Share.isPackageInstalled).mockResolvedValue({isInstalled});
}

describe.each(['ios', 'android'])('a story on %s', os => {
  beforeEach(() => setPlatform(os));

  test('goes to Instagram when it is installed and the build has an app id', async () => {
    setInstagramInstalled(true);

    await createSharing(APP_ID).shareStory(STORY);

    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'instagramstories',
      appId: APP_ID,
      backgroundImage: STORY.imageUri,
      attributionURL: STORY.linkUrl,
    });
    expect(Share.open).not.toHaveBeenCalled();
  });

  test.each([
    ['Instagram', APP_ID, false],
    ['an app id', '', true],
  ])(
    'goes to the share sheet without %s',
    async (_name, appId, isInstalled) => {
      setInstagramInstalled(isInstalled);

      await createSharing(appId).shareStory(STORY);

      expect(Share.open).toHaveBeenCalledWith(
        expect.objectContaining({url: STORY.imageUri}),
      );
      expect(Share.shareSingle).not.toHaveBeenCalled();
    },
  );
});

test('a text file is shared as UTF-8 under its own name', async () => {
  await createSharing('').shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: [
        `data:text/csv;base64,${Buffer.from(FILE.content).toString('base64')}`,
      ],
      filenames: ['diary.csv'],
    }),
  );
});

describe.each([
  ['shareStory', STORY],
  ['shareFile', FILE],
])('%s', (methodName, item) => {
  test('resolves when the share sheet is dismissed', async () => {
    jest
      .mocked(Share.open)
      .mockImplementationOnce(async ({failOnCancel = true}) => {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true, message: ''};
      });

    await expect(createSharing('')[methodName](item)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

    await expect(createSharing('')[methodName](item)).rejects.toThrow(
      'not_available',
    );
  });
});
