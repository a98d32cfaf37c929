import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { APP_VERSION } from '../../constants/app';

const PRIVACY_STATEMENT =
  'Cuehop has no account, analytics or server of its own. Your setup stays on this iPhone and in its device backups, unless you export it or back it up to your iCloud. Maps, addresses and place searches come from Apple Maps, which receives the search text and coordinates.';

export function AboutSection() {
  return (
    <>
      <SectionHeader title="Privacy" />
      <Card isPadded>
        <AppText variant="secondary" color="textSecondary">
          {PRIVACY_STATEMENT}
        </AppText>
      </Card>
      <AppText
        variant="caption"
        weight="medium"
        color="textSecondary"
        isCentered
        style={styles.version}
      >
        {`Cuehop ${APP_VERSION}`}
      </AppText>
      <AppText variant="tileLabel" color="textSecondary" isCentered>
        Border data © OpenStreetMap contributors
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 18, marginBottom: 2 },
});
