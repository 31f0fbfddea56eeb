import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from './startTestServer';

/** A Thursday. */
const TEST_NOW = '2027-01-07T19:00:00Z';

function createFrozenClock() {
  let now = Date.parse(TEST_NOW);
  return {
    now: () => now,
    set(instant) {
      now = Date.parse(instant);
    },
    advance(durationMs) {
      now += durationMs;
    },
  };
}

/**
 * One server per file. Each test starts with the clock at TEST_NOW and, unless
 * `keepsData` is set, with no data.
 */
export function setUpTestServer({keepsData = false, ...options} = {}) {
  const server = {clock: createFrozenClock()};
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({clock: server.clock, ...options}),
    );
  });
  beforeEach(async () => {
    server.clock.set(TEST_NOW);
    if (!keepsData) {
      await server.reset();
    }
  });
  afterAll(() => server.stop());
  return server;
}
