import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CommandTemplate } from '../constants/appCatalog';
import type { ConfigurationChanges } from '../domain/backup/diffConfigurations';
import type { ImportWarning } from '../domain/backup/importWarning';
import type { PlaceDraft, Scene, SceneDraft } from '../domain/model/types';
import type { PendingImport } from '../store/backup/importThunks';
import type { RouteFailure } from '../store/routing/routingSlice';

export type TabName = 'HomeTab' | 'ScenesTab' | 'CommandsTab' | 'SettingsTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

/** What a picked or newly created command becomes: the default, or the open scene's target. */
export type CommandAssignment = 'default' | 'scene';

/** Every tab's stack has every screen, so an editor opens over the tab that asked for it. */
export type StackParamList = {
  Home: undefined;
  CommandActions: { commandId: string };
  RouteExplanation: undefined;
  LastRoute: undefined;
  RouteResult: { failure: RouteFailure };
  Map: undefined;
  Recovery: undefined;

  Commands: undefined;
  /** With `returnsToEditor` the choice goes back to the open editor; otherwise it opens one. */
  AppCatalog:
    | { returnsToEditor?: boolean; assignment?: CommandAssignment; initialQuery?: string }
    | undefined;
  CommandEditor: {
    commandId?: string;
    template?: CommandTemplate;
    assignment?: CommandAssignment;
    pickedValues?: CommandTemplate;
  };
  CommandPicker: { assignment: CommandAssignment; selectedCommandId: string | null };

  Scenes: undefined;
  SceneEditor: {
    sceneId?: string;
    template?: Partial<Scene>;
    placeHint?: string;
    pickedValues?: Partial<SceneDraft>;
  };
  Week: undefined;

  Settings: undefined;
  Shortcuts: undefined;
  Places: undefined;
  PlacePicker: {
    /** The place to rename, move or delete. Without it, Save creates a place. */
    placeId?: string;
    initialPin?: Omit<PlaceDraft, 'name'>;
    /** A screen above a modal is itself a modal, and a map needs the full screen to be dragged. */
    isOverModal?: boolean;
    /** Set when the open scene editor asked for a place. */
    scene?: Pick<SceneDraft, 'placeId' | 'radiusM'>;
  };

  /** Offers iCloud and a file as the source of a restore. */
  RestoreOptions: undefined;
  CloudRestore: undefined;
  ImportReview: PendingImport;
  ImportChanges: { changes: ConfigurationChanges; warnings: ImportWarning[] };
};

export type StackNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export interface ScreenProps<RouteName extends keyof StackParamList> {
  route: RouteProp<StackParamList, RouteName>;
}
