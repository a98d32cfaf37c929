import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { SCREEN_MARGIN } from '../../constants/theme';
import { buildMapsUrl } from '../../domain/links/buildUrls';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { selectMapDatum } from '../../store/location/positionSelectors';
import { formatCoordinate } from '../../utils/formatLocation';
import { PositionBadges } from './PositionBadges';
import type { PositionSummary } from './selectPositionSummary';

export function MapDetails({ summary }: { summary: PositionSummary }) {
  const { fix, address, title, subtitle, warning, nextStep } = summary;
  const openSystemSettings = useOpenSystemSettings();
  const navigation = useStackNavigation();
  const { urlOpener, dialogs } = useServices();
  const copyText = useCopyText();
  const { formatTimeOrDay } = useTimeFormatter();
  const { contentPadding } = useBottomInsets();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const { convertToMap } = useAppSelector(selectMapDatum);
  const coordinateText = formatCoordinate(fix);

  function openInMaps() {
    urlOpener.openUrl(buildMapsUrl(convertToMap(fix))).catch(() =>
      dialogs.alert({
        title: 'Couldn’t open Maps',
        message: 'Check that Maps is installed, or copy the coordinates into another map app.',
      }),
    );
  }

  function saveAsPlace() {
    navigation.replace('PlacePicker', { initialPin: { lat: fix.lat, lon: fix.lon, address } });
  }

  // An imprecise fix is not worth saving as a place.
  const secondaryAction =
    nextStep === 'openSettings'
      ? { label: 'Open Settings', onPress: openSystemSettings }
      : { label: 'Save as place', onPress: saveAsPlace };

  return (
    <View style={[styles.details, { paddingBottom: contentPadding }]}>
      <View style={styles.text}>
        <View style={styles.badges}>
          <PositionBadges summary={summary} />
        </View>
        <AppText
          role="heading"
          variant="sheetTitle"
          color={address ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="secondary" color="warningText">
            {warning}
          </AppText>
        ) : null}
        <SpringPressable
          aria-label={`Copy coordinates ${coordinateText}`}
          hitSlop={13}
          pressedScale={0.98}
          onPress={() => copyText(coordinateText, 'Coordinates copied')}
          style={styles.coordinates}
        >
          <AppText variant="secondary" color="textSecondary">
            {coordinateText}
          </AppText>
          <Icon name="content-copy" size={14} color="accentText" />
          <AppText variant="secondary" color="textSecondary">
            {`· Updated ${formatTimeOrDay(fix.timestamp, nowMs)}`}
          </AppText>
        </SpringPressable>
      </View>
      <View style={styles.buttons}>
        <Button {...secondaryAction} variant="secondary" style={styles.button} />
        <Button label="Open in Maps" onPress={openInMaps} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { padding: SCREEN_MARGIN, gap: 16 },
  text: { paddingHorizontal: 4, gap: 2 },
  badges: { flexDirection: 'row', gap: 6, marginBottom: 4 },
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
