import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '../../../components/AccuracyBadge';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { LocationFix } from '../../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { useServices } from '../../../hooks/useServices';
import {
  selectHasFixTimedOut,
  selectIsPermissionRefused,
  selectIsPrecise,
} from '../../../store/location/locationSlice';
import { requestFix } from '../../../store/location/locationThunks';
import { selectUsableFix } from '../../../store/routing/previewSelectors';
import { getAccuracyAdvice } from '../../../utils/formatLocation';

function AccuracyHint() {
  const fix = useAppSelector(selectUsableFix);
  const isPrecise = useAppSelector(selectIsPrecise);
  const isRefused = useAppSelector(selectIsPermissionRefused);
  const hasTimedOut = useAppSelector(selectHasFixTimedOut);
  if (isRefused) {
    return <Badge isFloating icon="map-marker-off" label="Location is off for Cuehop" />;
  }
  if (hasTimedOut) {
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
export function LocateControls({ onLocate }: { onLocate: (fix: LocationFix) => void }) {
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const isRefused = useAppSelector(selectIsPermissionRefused);
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings() {
    const isConfirmed = await dialogs.confirm({
      title: 'Location is off for Cuehop',
      message: 'Allow it in Settings, or search or long-press the map to pick a place.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) {
      openSystemSettings();
    }
  }

  async function locateDevice() {
    setIsLocating(true);
    const fix = await dispatch(requestFix({ mayPrompt: true, mayUseCache: false }));
    setIsLocating(false);
    if (fix) {
      onLocate(fix);
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.hint}>
        <AccuracyHint />
      </View>
      <IconButton
        icon="crosshairs-gps"
        label="Locate me"
        color="accentText"
        isBusy={isLocating}
        onPress={() => void (isRefused ? offerSettings() : locateDevice())}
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
