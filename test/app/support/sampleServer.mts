// Runs in a child process, because the server cannot load under React Native's Jest preset.
import {systemClock} from '@bambalina/core/time/clock';
import {once} from 'node:events';
import {SAMPLE_REGULAR} from '../../../dev/samples/accounts';
import {loadSamples} from '../../../dev/samples/loadSamples';
import {exitWithError} from '../../../server/src/exitWithError';
import {startTestServer} from '../../../server/test/support/startTestServer';

const parentDisconnected = once(process, 'disconnect');
const server = await startTestServer({clock: systemClock}).catch(exitWithError);

try {
  await loadSamples(server.context);
  // An editor can open every screen.
  await server.query(`update users set role = 'editor' where handle = $1`, [
    SAMPLE_REGULAR.handle,
  ]);
  const client = await server.signIn(SAMPLE_REGULAR.email);
  const {body: user} = await client.get('/me');
  const [routeParams] = await server.query(
    `select review.id as "reviewId", review.user_id as "userId",
       production.id as "productionId", production.venue_id as "venueId",
       production.work_id as "workId", performance.id as "performanceId",
       schedule.id as "scheduleId", to_char(own.seen_on, 'YYYY') as year
     from log_entries own
     join productions production on production.id = own.production_id
     join log_entries review on review.production_id = production.id
     join performances performance on performance.production_id = production.id
     join schedules schedule on schedule.production_id = production.id
     where own.user_id = $1 and own.seen_on is not null
       and review.user_id <> $1 and review.review_text is not null
       and performance.starts_at > now() + interval '1 day'
     order by production.title, performance.starts_at limit 1`,
    [user.id],
  );
  process.send({url: server.url, token: client.token, user, routeParams});
  await parentDisconnected;
} finally {
  await server.stop();
}
