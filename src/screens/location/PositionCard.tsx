import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MapThumbnail } from '../../components/MapThumbnail';
import { SpringPressable } from '../../components/SpringPressable';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { formatCoordinate } from '../../utils/formatLocation';
import { capitalizeText, joinDetails } from '../../utils/formatText';
import { CardLayout, THUMBNAIL_WIDTH } from './CardLayout';
import { PositionBadges } from './PositionBadges';
import type { PositionSummary } from './selectPositionSummary';
import { useRefreshPosition } from './useRefreshPosition';

const NEXT_STEP_LABELS = {
  openSettings: { label: 'Settings', accessibilityLabel: 'Open iPhone Settings' },
  refresh: { label: 'Refresh', accessibilityLabel: 'Refresh location' },
  retry: { label: 'Retry', accessibilityLabel: 'Retry address' },
};

/** Turns true, and stays true, one frame after the card is first visible. */
function useHasPainted(isVisible: boolean): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, [isVisible]);
  return hasPainted;
}

interface PositionCardProps {
  summary: PositionSummary;
  isVisible: boolean;
}

export function PositionCard({ summary, isVisible }: PositionCardProps) {
  const { fix, address, title, subtitle, accuracyAdvice, nextStep } = summary;
  const navigation = useStackNavigation();
  const refreshPosition = useRefreshPosition();
  const openSystemSettings = useOpenSystemSettings();
  const { formatTimeOrDay } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const hasPainted = useHasPainted(isVisible);

  return (
    <View>
      <SpringPressable
        accessibilityHint="Opens the map"
        pressedScale={0.98}
        onPress={() => navigation.navigate('Map')}
      >
        <CardLayout
          badges={<PositionBadges summary={summary} />}
          title={title}
          titleColor={address ? 'textPrimary' : 'textSecondary'}
          subtitle={accuracyAdvice ? capitalizeText(accuracyAdvice) : subtitle}
          subtitleColor={accuracyAdvice ? 'warningText' : 'textSecondary'}
          footnote={joinDetails(
            formatCoordinate(fix),
            `Updated ${formatTimeOrDay(fix.timestamp, nowMs)}`,
          )}
          thumbnail={
            hasPainted && (
              <MapThumbnail coordinate={fix} kind="position" circleRadiusM={fix.accuracyM} />
            )
          }
        />
      </SpringPressable>
      {nextStep && (
        <Button
          {...NEXT_STEP_LABELS[nextStep]}
          variant="primary"
          isCompact
          onPress={nextStep === 'openSettings' ? openSystemSettings : () => void refreshPosition()}
          style={styles.nextStep}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, clear of the legal link that Apple Maps draws along its bottom edge.
  nextStep: {
    position: 'absolute',
    top: 8,
    right: 9,
    minWidth: THUMBNAIL_WIDTH - 16,
    paddingHorizontal: 10,
  },
});
