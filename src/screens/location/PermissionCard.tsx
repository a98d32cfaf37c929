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
  const canPrompt = permission === 'undetermined';

  function requestPermission() {
    void dispatch(requestFix({ mayPrompt: true, mode: 'uncached' }));
  }

  return (
    <Card isPadded style={styles.card}>
      <IconDisc
        icon={canPrompt ? 'crosshairs-gps' : 'map-marker-off-outline'}
        tone={canPrompt ? 'accent' : 'warning'}
      />
      <View accessible style={styles.text}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Button
        label={canPrompt ? 'Continue' : 'Settings'}
        accessibilityLabel={canPrompt ? 'Continue' : 'Open iPhone Settings'}
        variant="secondary"
        isCompact
        onPress={canPrompt ? requestPermission : openSystemSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
