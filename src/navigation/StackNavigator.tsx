import {useCurrentUser} from '../hooks/useSession';
import {BlockedPeopleScreen} from '../screens/BlockedPeople/BlockedPeopleScreen';
import {EditProfileScreen} from '../screens/EditProfile/EditProfileScreen';
import {EditTopFiveScreen} from '../screens/EditTopFive/EditTopFiveScreen';
import {EditVisitScreen} from '../screens/EditVisit/EditVisitScreen';
import {FindPeopleScreen} from '../screens/FindPeople/FindPeopleScreen';
import {FollowsScreen} from '../screens/Follows/FollowsScreen';
import {ImportHistoryScreen} from '../screens/ImportHistory/ImportHistoryScreen';
import {NotificationsScreen} from '../screens/Notifications/NotificationsScreen';
import {PasskeysScreen} from '../screens/Passkeys/PasskeysScreen';
import {ProductionScreen} from '../screens/Production/ProductionScreen';
import {UserScreen} from '../screens/Profile/UserScreen';
import {RateAndReviewScreen} from '../screens/RateAndReview/RateAndReviewScreen';
import {ReportReviewScreen} from '../screens/ReportReview/ReportReviewScreen';
import {ReviewScreen} from '../screens/Review/ReviewScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ShareProductionScreen} from '../screens/Share/ShareProductionScreen';
import {ShareTopFiveScreen} from '../screens/Share/ShareTopFiveScreen';
import {ShareYearScreen} from '../screens/Share/ShareYearScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {TripPlannerScreen} from '../screens/TripPlanner/TripPlannerScreen';
import {UserLogScreen} from '../screens/UserLog/UserLogScreen';
import {VenueScreen} from '../screens/Venue/VenueScreen';
import {YearInReviewScreen} from '../screens/YearInReview/YearInReviewScreen';
import {editorScreens} from './editorScreens';
import {ignoreStaleActions} from './ignoreStaleActions';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** One stack above the tabs, so that every pushed screen covers the tab bar. */
export function StackNavigator() {
  const user = useCurrentUser();
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      UNSTABLE_router={ignoreStaleActions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Production" component={ProductionScreen} />
      <Stack.Screen name="Venue" component={VenueScreen} />
      <Stack.Screen name="User" component={UserScreen} />
      <Stack.Screen name="UserLog" component={UserLogScreen} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="FindPeople" component={FindPeopleScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ShareProduction" component={ShareProductionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      {user && (
        <Stack.Group>
          <Stack.Screen name="EditTopFive" component={EditTopFiveScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="ShareTopFive" component={ShareTopFiveScreen} />
          <Stack.Screen name="ShareYear" component={ShareYearScreen} />
          <Stack.Screen name="TripPlanner" component={TripPlannerScreen} />
          <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
          <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
        </Stack.Group>
      )}
      {user && (
        <Stack.Group
          screenOptions={{
            presentation: 'containedTransparentModal',
            animation: 'fade',
          }}>
          <Stack.Screen name="RateAndReview" component={RateAndReviewScreen} />
          <Stack.Screen name="EditVisit" component={EditVisitScreen} />
          <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
        </Stack.Group>
      )}
      {user?.role === 'editor' && editorScreens}
    </Stack.Navigator>
  );
}
