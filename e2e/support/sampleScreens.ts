import {SAMPLE_EDITOR, SAMPLE_FRIEND} from '../../dev/samples/accounts';
import {getButton, selectTab} from './actions';
import {addVirtualAuthenticator} from './passkeys';
import {pickFile} from './pickFile';

const TITLE = 'The Last Tram Home';

/** Returns a value from the sample content for every route parameter. */
export async function createRouteParams(server) {
  const [ids] = await server.query(
    `select productions.id as "productionId", venue_id as "venueId", work_id as "workId",
       users.id as "userId", log_entries.id as "reviewId",
       schedules.id as "scheduleId", performances.id as "performanceId"
     from productions
     join log_entries on log_entries.production_id = productions.id
     join users on users.id = log_entries.user_id
     join schedules on schedules.production_id = productions.id
     join performances on performances.production_id = productions.id
     where title = $1 and handle = $2 and starts_at > now() + interval '1 day'
     order by starts_at limit 1`,
    [TITLE, SAMPLE_FRIEND.handle],
  );
  const editor = await server.signIn(SAMPLE_EDITOR.email);
  const [entry] = (await editor.get('/me/log')).body.items;
  return {...ids, list: 'followers', year: entry.seenOn.slice(0, 4)};
}

async function blockUser(page, server) {
  const editor = await server.signIn(SAMPLE_EDITOR.email);
  const user = await server.createUser({handle: 'blocked_user'});
  await editor.put(`/blocks/${user.id}`);
  await page.reload();
}

async function addPasskey(page) {
  await addVirtualAuthenticator(page);
  await getButton(page, 'Add a passkey').click();
}

async function planTrip(page) {
  await selectTab(page, 'Broadway');
  await getButton(page, 'See performances').click();
  await getButton(page, 'Plan for me').click();
}

/** By route name. `expectedText` shows once the screen has its data, after `prepare`. */
export const SCREEN_GROUPS = {
  guest: {
    Listings: {expectedText: TITLE},
    Search: {
      prepare: page => page.getByRole('searchbox').fill('tram'),
      expectedText: TITLE,
    },
    Venue: {expectedText: TITLE},
    SignIn: {expectedText: 'E-mail'},
  },
  diary: {
    MyLists: {expectedText: 'Plan a trip'},
    Production: {expectedText: SAMPLE_FRIEND.displayName},
    RateAndReview: {expectedText: 'Contains spoilers'},
    EditVisit: {expectedText: 'Date seen'},
    EditTopFive: {expectedText: 'Save'},
    ShareProduction: {expectedText: 'Save image'},
    ShareTopFive: {expectedText: 'Save image'},
    ShareYear: {expectedText: 'Save image'},
    TripPlanner: {prepare: planTrip, expectedText: 'planned'},
    YearInReview: {expectedText: 'Share my year'},
    ImportHistory: {
      prepare: page => pickFile(page, `Title,Score\n${TITLE},8\nHamlet,9`),
      expectedText: 'To choose',
    },
  },
  social: {
    Friends: {expectedText: 'Report'},
    Profile: {expectedText: 'See all'},
    User: {expectedText: 'See all'},
    UserLog: {expectedText: 'Report'},
    Follows: {expectedText: '_sample'},
    FindPeople: {
      prepare: page => page.getByRole('searchbox').fill('tomas'),
      expectedText: SAMPLE_FRIEND.displayName,
    },
    Review: {expectedText: TITLE},
    ReportReview: {expectedText: 'Report'},
    Notifications: {expectedText: 'liked'},
  },
  settings: {
    Settings: {expectedText: SAMPLE_EDITOR.displayName},
    EditProfile: {expectedText: 'Save'},
    Passkeys: {prepare: addPasskey, expectedText: 'Added'},
    BlockedPeople: {prepare: blockUser, expectedText: '@blocked_user'},
  },
  editor: {
    Editor: {expectedText: 'Venues'},
    EditorVenues: {expectedText: 'Theatre'},
    EditorVenue: {expectedText: 'Save'},
    EditorWorks: {expectedText: 'Drama'},
    EditorWork: {expectedText: 'Save'},
    EditorProductions: {expectedText: 'Theatre'},
    EditorProduction: {expectedText: 'Save'},
    EditorPerformances: {expectedText: TITLE},
    EditorAddPerformances: {expectedText: TITLE},
    EditorSchedule: {expectedText: TITLE},
    EditorPerformance: {expectedText: TITLE},
    EditorReports: {expectedText: 'Sample report'},
    EditorSpreadsheets: {
      prepare: page =>
        pickFile(
          page,
          'market,venue,title,version,genres,opening_date\nWE,Young Vic,Medea,Revival,drama,2020-01-01',
        ),
      expectedText: 'New production',
    },
  },
};
