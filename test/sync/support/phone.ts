import {createServices} from '../../../src/services/createServices';
import {createMemoryStorage} from '../../support/memoryStorage';
import {startNetwork} from './network';

const LOCALE_SETTINGS = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  timezone: 'UTC',
  uses24HourClock: true,
};

function createMemoryKeystore() {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: token => storage.setItem('token', token),
    removeToken: () => storage.removeItem('token'),
  };
}

/** Runs the app's real services, signed in as `user`, with no screens. */
export async function startPhone(server, user, {clockSkewMs = 0} = {}) {
  const network = await startNetwork(server.url);
  const keystore = createMemoryKeystore();

  const phone = {
    network,
    storage: createMemoryStorage(),
    services: null,

    /** Only what is stored by now survives, as when the process is killed. */
    async restart() {
      phone.services?.writeQueue.stop();
      phone.storage = createMemoryStorage(new Map(phone.storage.values));
      phone.services = await createServices({
        apiUrl: network.url,
        clock: {now: () => server.clock.now() + clockSkewMs},
        device: {
          keystore,
          storage: phone.storage,
          connectivity: {isOnline: () => network.isOnline},
          locale: {getSettings: () => LOCALE_SETTINGS},
        },
      });
    },

    async signIn(account) {
      const {body: currentUser} = await account.get('/me');
      await phone.services.session.start(account.token, currentUser);
      await phone.refreshDiary();
    },

    flush: () => phone.services.writeQueue.flush(),

    /** Resolves after one attempt to send the changes. */
    async changeDiary(production, ...changes) {
      const {body: detail} = await server.guest.get(
        `/productions/${production.id}`,
      );
      await phone.services.writeQueue.enqueue(detail, ...changes);
      await phone.flush();
    },

    saveEntry: (production, fields) =>
      phone.changeDiary(production, {kind: 'saveEntry', fields}),

    async refreshDiary() {
      const {queryClient, persisters} = phone.services;
      const options = getDiaryOptions();
      await queryClient.ensureQueryData(options);
      await queryClient.fetchQuery({...options, staleTime: 0});
      await persisters.permanent.persistQueryByKey(
        options.queryKey,
        queryClient,
      );
    },

    /** Returns what a screen would show for `production`. */
    async readDiaryItem(production) {
      const {queryClient, diaryStore} = phone.services;
      await queryClient.ensureQueryData(getDiaryOptions());
      return diaryStore.getState().diary.get(production.id);
    },

    listQueuedWrites: () => phone.services.stores.queue.getState().writes,

    dumpStorage: () => JSON.stringify([...phone.storage.values]),

    async stop() {
      phone.services.writeQueue.stop();
      await network.stop();
    },
  };

  function getDiaryOptions() {
    const {diaryCache, session} = phone.services;
    return diaryCache.getQueryOptions(session.getUserId());
  }

  await phone.restart();
  await phone.signIn(user);
  return phone;
}
