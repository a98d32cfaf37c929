import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BackupSection } from '../backup/BackupSection';
import { LocationSection } from './LocationSection';

export function SettingsScreen() {
  return (
    <Screen hasDock>
      <TabHeader title="Settings" />
      <ScreenScrollView hasDock>
        <LocationSection />
        <BackupSection />
      </ScreenScrollView>
    </Screen>
  );
}
