import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BackupSection } from '../backup/BackupSection';
import { AboutSection } from './AboutSection';
import { LocationSection } from './LocationSection';
import { RoutingSection } from './RoutingSection';

export function SettingsScreen() {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen hasDock>
      <TabHeader title="Settings" />
      <ScreenScrollView ref={scrollViewRef} hasDock>
        <RoutingSection />
        <LocationSection />
        <BackupSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
