import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {EditorParams} from './editorRoutes';

export type TabParams = {
  Listings: undefined;
  Search: undefined;
  Friends: undefined;
  MyLists: {segment?: 'watchlist' | 'seen' | 'ranking'} | undefined;
  Profile: undefined;
};

/** Params are ids, so that any screen can be opened from a link. */
export type StackParams = EditorParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Production: {productionId: string};
  Venue: {venueId: string};
  RateAndReview: {productionId: string};
  EditVisit: {productionId: string; visitId?: string};
  EditTopFive: undefined;
  User: {userId: string};
  UserLog: {userId: string};
  Follows: {userId: string; list: 'followers' | 'following'};
  FindPeople: undefined;
  Review: {reviewId: string};
  ReportReview: {reviewId: string};
  Notifications: undefined;
  SignIn: undefined;
  Settings: undefined;
  EditProfile: undefined;
  Passkeys: undefined;
  BlockedPeople: undefined;
  ShareProduction: {productionId: string};
  ShareTopFive: undefined;
  ShareYear: {year: string};
  TripPlanner: undefined;
  YearInReview: undefined;
  ImportHistory: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
