import { formatAccuracy, isAccuracyLow } from '../utils/formatLocation';
import { joinDetails } from '../utils/formatText';
import { Badge } from './Badge';

interface AccuracyBadgeProps {
  accuracyM: number;
  advice?: string;
}

export function AccuracyBadge({ accuracyM, advice }: AccuracyBadgeProps) {
  const isLow = isAccuracyLow(accuracyM);
  return (
    <Badge
      label={joinDetails(formatAccuracy(accuracyM), advice)}
      tone={isLow ? 'warning' : 'neutral'}
      icon={isLow ? 'alert' : undefined}
    />
  );
}
