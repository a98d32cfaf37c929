import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { PERMISSION_TEXTS, type MissingPermission } from '../../constants/permissionTexts';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { requestFix } from '../../store/location/locationThunks';

export function PermissionCard({ permission }: { permission: MissingPermission }) {
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings();
  const { title, message } = PERMISSION_TEXTS[permission];
  const canAsk = permission === 'undetermined';

  function askPermission() {
    void dispatch(requestFix({ mayPrompt: true, mode: 'renew' }));
  }

  return (
    <Card isPadded style={styles.card}>
      <IconDisc
        icon={canAsk ? 'crosshairs-gps' : 'map-marker-off-outline'}
        tone={canAsk ? 'accent' : 'warning'}
      />
      <View accessible style={styles.text}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Button
        label={canAsk ? 'Continue' : 'Settings'}
        accessibilityLabel={canAsk ? 'Continue' : 'Open iPhone Settings'}
        variant="secondary"
        isCompact
        onPress={canAsk ? askPermission : openSystemSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
