import {parseCronItems, run, type Runner} from 'graphile-worker';
import type {ServerContext} from '../context';
import {startLockExpiry} from './recovery';
import {createTaskList, HOURLY_TASKS} from './tasks';
import {createWorkerLogger} from './workerLogger';

const CONCURRENT_JOB_COUNT = 2;

export async function startWorker(context: ServerContext): Promise<Runner> {
  const runner = await run({
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      HOURLY_TASKS.map(task => ({
        task,
        match: '0 * * * *',
        options: {jobKey: task},
      })),
    ),
  });
  await startLockExpiry(context, runner);
  for (const task of HOURLY_TASKS) {
    await runner.addJob(task, {}, {jobKey: task});
  }
  return runner;
}
