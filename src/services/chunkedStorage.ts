import type {Storage} from '../device/Device';

// At three UTF-8 bytes per code unit, this stays well under the 2 MB row that
// Android can read back.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_KEY_PREFIX = 'chunk:';
const MANIFEST_PATTERN = /^chunks:([ab]):(\d+)$/;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (value.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function buildChunkKey(key: string, slot: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${slot}:${index}:${key}`;
}

function parseManifest(key: string, storedValue: string | null) {
  const [, slot = '', chunkCount = 0] =
    storedValue?.match(MANIFEST_PATTERN) ?? [];
  const chunkKeys = Array.from({length: Number(chunkCount)}, (_, index) =>
    buildChunkKey(key, slot, index),
  );
  return {slot, chunkKeys};
}

/**
 * Stores a long JSON value as several rows. New chunks go to the unused one of
 * two slots before the manifest switches, so an interrupted write keeps the old
 * value. Operations on one key run in call order.
 */
export function createChunkedStorage(storage: Storage): Storage {
  const lastOperations = new Map<string, Promise<unknown>>();

  function runInOrder<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = (lastOperations.get(key) ?? Promise.resolve()).then(
      operation,
    );
    const ignoreResult = () => {};
    lastOperations.set(key, result.then(ignoreResult, ignoreResult));
    return result;
  }

  async function readValue(key: string): Promise<string | null> {
    const storedValue = await storage.getItem(key);
    const {chunkKeys} = parseManifest(key, storedValue);
    if (chunkKeys.length === 0) {
      return storedValue;
    }
    const chunks = await Promise.all(
      chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
    );
    return chunks.join('');
  }

  async function replaceValue(
    key: string,
    value: string | null,
  ): Promise<void> {
    const previous = parseManifest(key, await storage.getItem(key));
    if (value === null) {
      await storage.removeItem(key);
    } else if (value.length <= MAX_CHUNK_LENGTH) {
      await storage.setItem(key, value);
    } else {
      const slot = previous.slot === 'a' ? 'b' : 'a';
      const chunks = splitIntoChunks(value);
      await Promise.all(
        chunks.map((chunk, index) =>
          storage.setItem(buildChunkKey(key, slot, index), chunk),
        ),
      );
      await storage.setItem(key, `chunks:${slot}:${chunks.length}`);
    }
    await Promise.all(
      previous.chunkKeys.map(chunkKey => storage.removeItem(chunkKey)),
    );
  }

  return {
    getItem: key => runInOrder(key, () => readValue(key)),
    setItem: (key, value) => runInOrder(key, () => replaceValue(key, value)),
    removeItem: key => runInOrder(key, () => replaceValue(key, null)),
    async getAllKeys() {
      await Promise.all([...lastOperations.values()]);
      const keys = await storage.getAllKeys();
      return keys.filter(key => !key.startsWith(CHUNK_KEY_PREFIX));
    },
  };
}
