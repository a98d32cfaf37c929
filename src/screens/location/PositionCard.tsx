import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { MapThumbnail } from '../../components/MapThumbnail';
import { SpringPressable } from '../../components/SpringPressable';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { formatCoordinate } from '../../utils/formatLocation';
import { joinDetails } from '../../utils/formatText';
import { CardLayout } from './CardLayout';
import { NextStepButton } from './NextStepButton';
import { PositionBadges } from './PositionBadges';
import type { PositionSummary } from './selectPositionSummary';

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
  const { fix, address, title, subtitle, warning, nextStep } = summary;
  const navigation = useStackNavigation();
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
          subtitle={warning ?? subtitle}
          subtitleColor={warning ? 'warningText' : 'textSecondary'}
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
      {nextStep && <NextStepButton nextStep={nextStep} />}
    </View>
  );
}
