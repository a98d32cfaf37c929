import { AppCatalogScreen } from '../screens/commands/catalog/AppCatalogScreen';
import { CommandPickerScreen } from '../screens/commands/CommandPickerScreen';
import { CommandsScreen } from '../screens/commands/CommandsScreen';
import { CommandEditorScreen } from '../screens/commands/editor/CommandEditorScreen';
import { CommandActionsSheet } from '../screens/home/CommandActionsSheet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/location/MapScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { RouteResultScreen } from '../screens/routeResult/RouteResultScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackParamList } from '../types/navigation';
import { backupScreens } from './backupScreens';
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from './stack';

/** `getComponent` defers each screen's module until the screen is first shown. */
export function AppStack({ initialRouteName }: { initialRouteName: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Commands" getComponent={() => CommandsScreen} />
      <Stack.Screen name="CommandEditor" getComponent={() => CommandEditorScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
      <Stack.Screen
        name="RouteResult"
        getComponent={() => RouteResultScreen}
        options={{ presentation: 'fullScreenModal' }}
      />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="CommandActions" getComponent={() => CommandActionsSheet} />
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="AppCatalog" getComponent={() => AppCatalogScreen} />
        <Stack.Screen name="CommandPicker" getComponent={() => CommandPickerScreen} />
        <Stack.Screen name="Map" getComponent={() => MapScreen} />
      </Stack.Group>
      {backupScreens}
    </Stack.Navigator>
  );
}
