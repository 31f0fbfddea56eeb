import type {Card} from '@bambalina/core/catalogue/production';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '../../device/Device';
import {DeviceContext} from '../../device/DeviceContext';
import {ServicesContext} from '../../hooks/useServices';
import {createI18n} from '../../i18n/createI18n';
import type {Services} from '../../services/createServices';
import {createToastStore} from '../../store/toastStore';
import {StoryPreview} from './StoryPreview';

const PERMISSION_MESSAGE = 'Allow photo access in Settings to save';
const SCREEN_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

jest.useFakeTimers();

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

function renderPreview(posterUrl: string | null = null) {
  const device = {
    cardCapture: {capturePng: jest.fn().mockResolvedValue('file:///card.png')},
    sharing: {shareStory: jest.fn()},
    photoLibrary: {saveImage: jest.fn().mockResolvedValue('permissionDenied')},
    links: {openAppSettings: jest.fn(async () => {})},
    RemoteImage: () => null,
  };
  const toast = createToastStore();
  const services = {
    apiUrl: 'https://bambalina.example',
    language: 'en',
    stores: {toast},
  };
  const production = {
    id: 'hamlet',
    title: 'Hamlet',
    versionLabel: '2026 revival',
    genres: ['classic'],
    posterUrl,
  } as Card;
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <DeviceContext value={device as unknown as Device}>
        <ServicesContext value={services as Services}>
          <I18nextProvider i18n={createI18n('en')}>
            <QueryClientProvider client={new QueryClient()}>
              <StoryPreview
                washColor="#A3122F"
                ghost="Seen it"
                posters={[{production, centerX: 540, top: 272, width: 600}]}
                linkPath="/p/hamlet"
                linkCaption="Scan for dates and reviews"
                descriptionParts={['Hamlet']}>
                {null}
              </StoryPreview>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      </DeviceContext>
    </SafeAreaProvider>,
  );
  return {device, toast};
}

test('refused photo access is explained, with a button that opens Settings', async () => {
  const {device} = renderPreview();
  fireEvent.press(getButton('Save image'));
  await screen.findByText(PERMISSION_MESSAGE);

  fireEvent.press(getButton('Open Settings'));

  expect(device.links.openAppSettings).toHaveBeenCalled();
});

test('sharing still works after photo access is refused', async () => {
  const {device} = renderPreview();
  fireEvent.press(getButton('Save image'));
  await screen.findByText(PERMISSION_MESSAGE);

  fireEvent.press(getButton('Share to stories'));

  await waitFor(() =>
    expect(device.sharing.shareStory).toHaveBeenCalledWith({
      imageUri: 'file:///card.png',
      linkUrl: 'https://bambalina.example/p/hamlet',
    }),
  );
});

test('a failed capture is reported', async () => {
  const {device, toast} = renderPreview();
  device.cardCapture.capturePng.mockRejectedValue(new Error('Out of memory'));

  fireEvent.press(getButton('Share to stories'));

  await waitFor(() =>
    expect(toast.getState().toast?.message).toBe(
      'The card couldn’t be shared. Try again.',
    ),
  );
});

test('a poster that never loads blocks saving for ten seconds at most', () => {
  renderPreview('/images/stalled');
  expect(getButton('Save image')).toBeDisabled();

  act(() => jest.advanceTimersByTime(10_000));

  expect(getButton('Save image')).toBeEnabled();
});
