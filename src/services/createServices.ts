import type {PushGateway} from '@bambalina/core/notifications/PushGateway';
import {resolveLanguage} from '@bambalina/core/text/language';
import {systemClock, type Clock} from '@bambalina/core/time/clock';
import type {Device} from '../device/Device';
import {createI18n} from '../i18n/createI18n';
import {createFormatter} from '../i18n/formatter';
import {loadStores} from '../store/loadStores';
import {createApiClient} from './apiClient';
import {createChunkedStorage} from './chunkedStorage';
import {createDiaryCache} from './diaryCache';
import {createDiaryStore} from './diaryStore';
import {createQueryCache} from './queryCache';
import {createSession} from './session';
import {createToggleSender} from './toggleSender';
import {createWriteQueue} from './writeQueue';

export interface ServiceOptions {
  device: Pick<Device, 'storage' | 'keystore' | 'connectivity' | 'locale'>;
  apiUrl: string;
  push?: PushGateway;
  clock?: Clock;
}

/** Builds one phone's services. Nothing is global, so a test can run several. */
export async function createServices({
  device,
  apiUrl,
  push,
  clock = systemClock,
}: ServiceOptions) {
  const {connectivity, locale} = device;
  const localeSettings = locale.getSettings();
  const language = resolveLanguage(localeSettings.languageTag);
  const i18n = createI18n(language);

  const storage = createChunkedStorage(device.storage);
  const stores = await loadStores(storage, localeSettings.countryCode);
  const queryCache = createQueryCache(storage);
  const session = createSession(device.keystore, stores, queryCache);
  await session.restore();

  const api = createApiClient({
    apiUrl,
    language,
    connectivity,
    getToken: session.getToken,
    onUnauthorized: session.expire,
  });
  const diaryCache = createDiaryCache(api, session, queryCache);
  return {
    apiUrl,
    push,
    clock,
    language,
    i18n,
    formatter: createFormatter(localeSettings, i18n.t),
    stores,
    queryClient: queryCache.queryClient,
    persisters: queryCache.persisters,
    session,
    api,
    diaryCache,
    diaryStore: createDiaryStore(stores, queryCache.queryClient),
    toggleSender: createToggleSender(),
    writeQueue: createWriteQueue({api, stores, diaryCache, locale, clock}),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
