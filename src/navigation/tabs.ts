import type { IconName } from '../components/Icon';
import type { StackParamList, TabName } from '../types/navigation';

interface TabDefinition {
  name: TabName;
  /** The stack's first screen, and the tab's label. */
  rootRouteName: keyof StackParamList;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: TabDefinition[] = [
  {
    name: 'HomeTab',
    rootRouteName: 'Home',
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  {
    name: 'ScenesTab',
    rootRouteName: 'Scenes',
    icon: 'layers-triple-outline',
    selectedIcon: 'layers-triple',
  },
  {
    name: 'CommandsTab',
    rootRouteName: 'Commands',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
  },
  { name: 'SettingsTab', rootRouteName: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

/** The dock is hidden on every other screen. */
export const DOCK_ROUTE_NAMES: string[] = [
  ...TABS.map((tab) => tab.rootRouteName),
  'Week',
  'Places',
  'Shortcuts',
];
