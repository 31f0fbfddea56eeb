import {EditorScreen} from '../screens/Editor/EditorScreen';
import {EditorPerformancesScreen} from '../screens/EditorPerformances/EditorPerformancesScreen';
import {EditorProductionScreen} from '../screens/EditorProduction/EditorProductionScreen';
import {EditorProductionsScreen} from '../screens/EditorProductions/EditorProductionsScreen';
import {EditorReportsScreen} from '../screens/EditorReports/EditorReportsScreen';
import {EditorAddPerformancesScreen} from '../screens/EditorSchedule/EditorAddPerformancesScreen';
import {EditorPerformanceScreen} from '../screens/EditorSchedule/EditorPerformanceScreen';
import {EditorScheduleScreen} from '../screens/EditorSchedule/EditorScheduleScreen';
import {EditorSpreadsheetsScreen} from '../screens/EditorSpreadsheets/EditorSpreadsheetsScreen';
import {EditorVenueScreen} from '../screens/EditorVenues/EditorVenueScreen';
import {EditorVenuesScreen} from '../screens/EditorVenues/EditorVenuesScreen';
import {EditorWorkScreen} from '../screens/EditorWorks/EditorWorkScreen';
import {EditorWorksScreen} from '../screens/EditorWorks/EditorWorksScreen';
import {Stack} from './Stack';

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="EditorVenues" component={EditorVenuesScreen} />
    <Stack.Screen name="EditorVenue" component={EditorVenueScreen} />
    <Stack.Screen name="EditorWorks" component={EditorWorksScreen} />
    <Stack.Screen name="EditorWork" component={EditorWorkScreen} />
    <Stack.Screen
      name="EditorProductions"
      component={EditorProductionsScreen}
    />
    <Stack.Screen name="EditorProduction" component={EditorProductionScreen} />
    <Stack.Screen
      name="EditorPerformances"
      component={EditorPerformancesScreen}
    />
    <Stack.Screen
      name="EditorAddPerformances"
      component={EditorAddPerformancesScreen}
    />
    <Stack.Screen name="EditorSchedule" component={EditorScheduleScreen} />
    <Stack.Screen
      name="EditorPerformance"
      component={EditorPerformanceScreen}
    />
    <Stack.Screen name="EditorReports" component={EditorReportsScreen} />
    <Stack.Screen
      name="EditorSpreadsheets"
      component={EditorSpreadsheetsScreen}
    />
  </Stack.Group>
);
