import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { PlaceDraft } from '../domain/model/types';
import type { RouteFailure } from '../store/routing/routingSlice';
import type { BackupRoutes } from './backupRoutes';

export type TabName = 'HomeTab' | 'ScenesTab' | 'CommandsTab' | 'SettingsTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

/** Every tab's stack has every screen, so an editor opens over the tab that asked for it. */
export type StackParamList = BackupRoutes & {
  Home: undefined;
  Scenes: undefined;
  Commands: undefined;
  Settings: undefined;
  Recovery: undefined;
  CommandActions: { commandId: string };
  RouteResult: { failure: RouteFailure };
  RouteExplanation: undefined;
  LastRoute: undefined;
  Shortcuts: undefined;
  Map: undefined;
  Places: undefined;
  PlacePicker: { initialPin?: Omit<PlaceDraft, 'name'> };
  AppCatalog: undefined;
  CommandEditor: { commandId?: string };
};

export type StackNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export interface ScreenProps<RouteName extends keyof StackParamList> {
  route: RouteProp<StackParamList, RouteName>;
}
