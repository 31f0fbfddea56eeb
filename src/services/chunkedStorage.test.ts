import {createMemoryStorage} from '../../test/support/memoryStorage';
import {createChunkedStorage} from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const longValue = JSON.stringify('🎭'.repeat(1_000_000));

test('a long value is stored in rows that Android can read back', async () => {
  const rows = createMemoryStorage();
  await createChunkedStorage(rows).setItem('diary', longValue);

  const byteCounts = [...rows.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 2);
});

test('a long value reads back whole after a restart', async () => {
  const rows = createMemoryStorage();
  await createChunkedStorage(rows).setItem('diary', longValue);

  expect(await createChunkedStorage(rows).getItem('diary')).toBe(longValue);
});

test('an interrupted write keeps the previous value', async () => {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage(rows);
  await storage.setItem('diary', longValue);
  jest.spyOn(rows, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    storage.setItem('diary', JSON.stringify('x'.repeat(900_000))),
  ).rejects.toThrow('Disk full');

  expect(await storage.getItem('diary')).toBe(longValue);
});

test('removing a long value removes all of its rows', async () => {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage(rows);
  await storage.setItem('diary', longValue);

  await storage.removeItem('diary');

  expect(rows.values.size).toBe(0);
});
