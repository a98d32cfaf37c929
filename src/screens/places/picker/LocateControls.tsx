import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '../../../components/AccuracyBadge';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { PERMISSION_TEXTS } from '../../../constants/permissionTexts';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { useServices } from '../../../hooks/useServices';
import {
  selectHasFixTimedOut,
  selectIsPrecise,
  selectPermission,
} from '../../../store/location/locationSlice';
import { selectUsableFix } from '../../../store/routing/previewSelectors';
import type { RootState } from '../../../store/types';
import { getAccuracyAdvice } from '../../../utils/formatLocation';

function selectRefusalText(state: RootState) {
  const permission = selectPermission(state);
  return permission === 'denied' || permission === 'servicesOff'
    ? PERMISSION_TEXTS[permission]
    : null;
}

function AccuracyHint({ hasRequestedFix }: { hasRequestedFix: boolean }) {
  const fix = useAppSelector(selectUsableFix);
  const isPrecise = useAppSelector(selectIsPrecise);
  const refusalText = useAppSelector(selectRefusalText);
  const hasTimedOut = useAppSelector(selectHasFixTimedOut);
  if (refusalText) {
    return <Badge isFloating icon="map-marker-off" label={refusalText.title} />;
  }
  if (hasTimedOut && (hasRequestedFix || fix === null)) {
    return (
      <Badge isFloating icon="alert" tone="warning" label="Couldn’t find you. Try again outdoors" />
    );
  }
  return (
    fix && (
      <AccuracyBadge
        isFloating
        accuracyM={fix.accuracyM}
        advice={getAccuracyAdvice(fix.accuracyM, isPrecise)}
      />
    )
  );
}

/** The accuracy hint and "Locate me", along the bottom of the map. */
export function LocateControls({ onLocate }: { onLocate: () => Promise<void> }) {
  const { dialogs } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const refusalText = useAppSelector(selectRefusalText);
  const [requestStatus, setRequestStatus] = useState<'none' | 'pending' | 'settled'>('none');

  async function locateDevice() {
    if (refusalText === null) {
      setRequestStatus('pending');
      await onLocate();
      setRequestStatus('settled');
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: refusalText.title,
      message: `${refusalText.message}, or search or long-press the map.`,
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) {
      openSystemSettings();
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.hint}>
        <AccuracyHint hasRequestedFix={requestStatus !== 'none'} />
      </View>
      <IconButton
        icon="crosshairs-gps"
        label="Locate me"
        color="accentText"
        isBusy={requestStatus === 'pending'}
        onPress={() => void locateDevice()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the logo and legal link that Apple Maps draws along its bottom edge.
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1, pointerEvents: 'none' },
});
