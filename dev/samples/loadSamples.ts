import type {ServerContext} from '../../server/src/context';

export async function loadSamples(_context: ServerContext): Promise<void> {}
