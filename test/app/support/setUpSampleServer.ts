import type {CurrentUser} from '@bambalina/core/accounts/user';
import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

interface SampleServer {
  url: string;
  token: string;
  user: CurrentUser;
  /** A value from the sample content for each route parameter. */
  routeParams: Record<string, string>;
}

/** Runs the real server, with the sample content, for the tests of one file. */
export function setUpSampleServer(): SampleServer {
  const server = {} as SampleServer;
  let child: ChildProcess;

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'sampleServer.mts'), {
      execArgv: ['--import', 'tsx'],
    });
    const details = await new Promise((resolve, reject) => {
      child.once('message', resolve);
      child.once('exit', exitCode =>
        reject(new Error(`sampleServer.mts exited with code ${exitCode}.`)),
      );
    });
    Object.assign(server, details);
  });

  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
      await once(child, 'exit');
    }
  });

  return server;
}
