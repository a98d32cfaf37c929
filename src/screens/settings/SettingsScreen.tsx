import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BackupSection } from '../backup/BackupSection';
import { AboutSection } from './AboutSection';
import { LocationSection } from './LocationSection';
import { RoutingSection } from './RoutingSection';

export function SettingsScreen() {
  return (
    <Screen hasDock>
      <TabHeader title="Settings" />
      <ScreenScrollView hasDock>
        <RoutingSection />
        <LocationSection />
        <BackupSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
