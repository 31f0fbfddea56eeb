import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {LinkingOptions} from '@react-navigation/native';
import {EDITOR_PATHS} from './editorRoutes';
import type {StackParams, TabParams} from './routes';

/** The https links that people share are aliases of the screens' own paths. */
export function createLinking(serverUrl: string): LinkingOptions<StackParams> {
  return {
    prefixes: [serverUrl, 'bambalina://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Listings: '',
            Search: 'Search',
            Friends: 'Friends',
            MyLists: 'MyLists',
            Profile: 'Profile',
          } satisfies Record<keyof TabParams, string>,
        },
        Production: {
          path: 'Production/:productionId',
          alias: [buildLinkPath('production', ':productionId')],
        },
        Venue: {
          path: 'Venue/:venueId',
          alias: [buildLinkPath('venue', ':venueId')],
        },
        User: {path: 'User/:userId', alias: [buildLinkPath('user', ':userId')]},
        Review: {
          path: 'Review/:reviewId',
          alias: [buildLinkPath('review', ':reviewId')],
        },
        RateAndReview: 'RateAndReview/:productionId',
        EditVisit: 'EditVisit/:productionId',
        EditTopFive: 'EditTopFive',
        UserLog: 'UserLog/:userId',
        Follows: 'Follows/:userId/:list',
        FindPeople: 'FindPeople',
        ReportReview: 'ReportReview/:reviewId',
        Notifications: 'Notifications',
        SignIn: 'SignIn',
        Settings: 'Settings',
        EditProfile: 'EditProfile',
        Passkeys: 'Passkeys',
        BlockedPeople: 'BlockedPeople',
        ShareProduction: 'ShareProduction/:productionId',
        ShareTopFive: 'ShareTopFive',
        ShareYear: 'ShareYear/:year',
        TripPlanner: 'TripPlanner',
        YearInReview: 'YearInReview',
        ImportHistory: 'ImportHistory',
        ...EDITOR_PATHS,
      } satisfies Record<keyof StackParams, unknown>,
    },
  };
}
