import { StyleSheet } from 'react-native';
import { AccuracyBadge } from '../../components/AccuracyBadge';
import { Badge } from '../../components/Badge';
import type { PositionSummary } from './selectPositionSummary';

export function PositionBadges({ summary }: { summary: PositionSummary }) {
  const { placeName, staleLabel, fix } = summary;
  return (
    <>
      {placeName ? (
        <Badge label={`At ${placeName}`} tone="accent" icon="map-marker" style={styles.place} />
      ) : null}
      {staleLabel ? <Badge label={staleLabel} tone="warning" icon="clock-outline" /> : null}
      <AccuracyBadge accuracyM={fix.accuracyM} />
    </>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1 },
});
