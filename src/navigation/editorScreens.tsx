import {EditorScreen} from '../screens/Editor/EditorScreen';
import {EditorReportsScreen} from '../screens/EditorReports/EditorReportsScreen';
import {EditorSpreadsheetsScreen} from '../screens/EditorSpreadsheets/EditorSpreadsheetsScreen';
import {Stack} from './Stack';

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="EditorReports" component={EditorReportsScreen} />
    <Stack.Screen
      name="EditorSpreadsheets"
      component={EditorSpreadsheetsScreen}
    />
  </Stack.Group>
);
