import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '../../components/AppMap';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { ModalScreen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { SCREEN_MARGIN } from '../../constants/theme';
import { frameCircle } from '../../domain/geo/frameCircle';
import type { LocationFix } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectIsLocating } from '../../store/location/locationSlice';
import { MapDetails } from './MapDetails';
import { selectPositionSummary } from './selectPositionSummary';
import { useFixAddress } from './useFixAddress';
import { useRefreshPosition } from './useRefreshPosition';

const MIN_FRAMED_RADIUS_M = 80;
const SPAN_TO_RADIUS_RATIO = 5;

function frameFix(fix: LocationFix) {
  return frameCircle(fix, Math.max(fix.accuracyM, MIN_FRAMED_RADIUS_M), SPAN_TO_RADIUS_RATIO);
}

function PositionMap({ fix }: { fix: LocationFix }) {
  const refreshPosition = useRefreshPosition();
  const isLocating = useAppSelector(selectIsLocating);
  const [region, setRegion] = useState(() => frameFix(fix));
  const marker = useMemo(
    () => ({ coordinate: fix, kind: 'position' as const, circleRadiusM: fix.accuracyM }),
    [fix],
  );

  async function recenterMap() {
    setRegion(frameFix(fix));
    const newFix = await refreshPosition();
    if (newFix) {
      setRegion(frameFix(newFix));
    }
  }

  return (
    <View style={styles.map}>
      <AppMap
        region={region}
        marker={marker}
        isInteractive
        accessibilityLabel="Map of your position"
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon="crosshairs-gps"
        label="Recentre"
        color="accentText"
        isBusy={isLocating}
        onPress={() => void recenterMap()}
        style={styles.recenterButton}
      />
    </View>
  );
}

export function MapScreen() {
  const navigation = useStackNavigation();
  const summary = useAppSelector(selectPositionSummary);
  useFixAddress(true);

  if (summary === null) {
    return (
      <ModalScreen>
        <StatusView
          illustration={<IconDisc icon="map-marker-off-outline" tone="warning" size={88} />}
          title="Location settings changed"
          message="Go back to Home to find your position again."
          actions={<Button label="Close" variant="secondary" onPress={() => navigation.goBack()} />}
        />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen>
      <PositionMap fix={summary.fix} />
      <MapDetails summary={summary} />
      <IconButton
        icon="close"
        label="Close"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  closeButton: { position: 'absolute', top: SCREEN_MARGIN, right: SCREEN_MARGIN },
  recenterButton: { position: 'absolute', bottom: SCREEN_MARGIN + 12, right: SCREEN_MARGIN },
});
