import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import type {Page} from '@bambalina/core/api/pagination';
import {Readable} from 'node:stream';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {z} from 'zod';

const ITEMS_PER_CHUNK = 100;

function isLongPage(response: unknown): response is Page<unknown> {
  const {items, nextCursor} = response as Partial<Page<unknown>>;
  return nextCursor !== undefined && (items?.length ?? 0) > ITEMS_PER_CHUNK;
}

/** Between chunks, other requests run and another thread compresses the last one. */
async function* serializeInChunks({items, ...otherFields}: Page<unknown>) {
  let prefix = '{"items":[';
  for (const chunk of splitIntoBatches(items, ITEMS_PER_CHUNK)) {
    yield prefix + JSON.stringify(chunk).slice(1, -1);
    prefix = ',';
    await yieldToEventLoop();
  }
  yield `],${JSON.stringify(otherFields).slice(1)}`;
}

/** Returns a function that builds a JSON body with only the fields that `schema` names. */
export function createJsonSerializer(schema: z.ZodType) {
  const compiledSchema = z.compile(schema);
  return (result: unknown): Buffer | Readable => {
    const response = compiledSchema.parse(result);
    return isLongPage(response)
      ? Readable.from(serializeInChunks(response))
      : Buffer.from(JSON.stringify(response));
  };
}
