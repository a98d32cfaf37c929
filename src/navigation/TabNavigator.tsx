import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParamList } from '../types/navigation';
import { AppStack } from './AppStack';
import { Dock } from './Dock';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <Dock {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, rootRouteName }) => (
        <Tab.Screen key={name} name={name}>
          {() => <AppStack initialRouteName={rootRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
