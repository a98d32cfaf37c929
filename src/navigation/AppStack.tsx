import { CloudRestoreScreen } from '../screens/backup/CloudRestoreScreen';
import { ImportChangesScreen } from '../screens/backup/ImportChangesScreen';
import { ImportReviewSheet } from '../screens/backup/ImportReviewSheet';
import { RestoreOptionsSheet } from '../screens/backup/RestoreOptionsSheet';
import { AppCatalogScreen } from '../screens/commands/catalog/AppCatalogScreen';
import { CommandPickerScreen } from '../screens/commands/CommandPickerScreen';
import { CommandsScreen } from '../screens/commands/CommandsScreen';
import { CommandEditorScreen } from '../screens/commands/editor/CommandEditorScreen';
import { RouteExplanationSheet } from '../screens/explanation/RouteExplanationSheet';
import { CommandActionsSheet } from '../screens/home/CommandActionsSheet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LastRouteSheet } from '../screens/home/LastRouteSheet';
import { MapScreen } from '../screens/location/MapScreen';
import { PlacePickerScreen } from '../screens/places/picker/PlacePickerScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { RouteResultScreen } from '../screens/routeResult/RouteResultScreen';
import { SceneEditorScreen } from '../screens/scenes/editor/SceneEditorScreen';
import { ScenesScreen } from '../screens/scenes/ScenesScreen';
import { WeekScreen } from '../screens/scenes/timeline/WeekScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShortcutsScreen } from '../screens/shortcuts/ShortcutsScreen';
import type { StackParamList } from '../types/navigation';
import {
  EDGE_SWIPE_OPTIONS,
  FULL_SCREEN_OPTIONS,
  MODAL_OPTIONS,
  SHEET_OPTIONS,
  Stack,
} from './stack';

/** `getComponent` defers each screen's module until the screen is first shown. */
export function AppStack({ initialRouteName }: { initialRouteName: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Commands" getComponent={() => CommandsScreen} />
      <Stack.Screen name="CommandEditor" getComponent={() => CommandEditorScreen} />
      <Stack.Screen name="Scenes" getComponent={() => ScenesScreen} />
      <Stack.Screen name="Week" getComponent={() => WeekScreen} />
      <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
      <Stack.Screen name="Shortcuts" getComponent={() => ShortcutsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="CloudRestore" getComponent={() => CloudRestoreScreen} />
      <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
      <Stack.Screen
        name="RouteResult"
        getComponent={() => RouteResultScreen}
        options={FULL_SCREEN_OPTIONS}
      />
      <Stack.Group screenOptions={EDGE_SWIPE_OPTIONS}>
        <Stack.Screen name="SceneEditor" getComponent={() => SceneEditorScreen} />
        <Stack.Screen
          name="PlacePicker"
          getComponent={() => PlacePickerScreen}
          options={({ route }) => (route.params.isOverModal ? FULL_SCREEN_OPTIONS : {})}
        />
      </Stack.Group>
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="RouteExplanation" getComponent={() => RouteExplanationSheet} />
        <Stack.Screen name="LastRoute" getComponent={() => LastRouteSheet} />
        <Stack.Screen name="RestoreOptions" getComponent={() => RestoreOptionsSheet} />
        <Stack.Screen name="ImportReview" getComponent={() => ImportReviewSheet} />
        <Stack.Screen name="CommandActions" getComponent={() => CommandActionsSheet} />
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="AppCatalog" getComponent={() => AppCatalogScreen} />
        <Stack.Screen name="CommandPicker" getComponent={() => CommandPickerScreen} />
        <Stack.Screen name="ImportChanges" getComponent={() => ImportChangesScreen} />
        <Stack.Screen name="Map" getComponent={() => MapScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
