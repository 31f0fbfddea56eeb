import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const SLICE_SIZE = 200;

/** Yields to the event loop between slices, so a long loop stalls no request. */
export async function* iterateInSlices<Item>(
  items: Iterable<Item>,
): AsyncGenerator<Item> {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    if (++itemCount % SLICE_SIZE === 0) {
      await yieldToEventLoop();
    }
  }
}
