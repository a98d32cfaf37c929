import { isAccuracyLow } from '../domain/routing/fixRules';
import { formatAccuracy } from '../utils/formatLocation';
import { joinDetails } from '../utils/formatText';
import { Badge } from './Badge';

interface AccuracyBadgeProps {
  accuracyM: number;
  advice?: string;
  isFloating?: boolean;
}

export function AccuracyBadge({ accuracyM, advice, isFloating }: AccuracyBadgeProps) {
  const isLow = isAccuracyLow(accuracyM);
  return (
    <Badge
      label={joinDetails(formatAccuracy(accuracyM), advice)}
      isFloating={isFloating}
      tone={isLow ? 'warning' : 'neutral'}
      icon={isLow ? 'alert' : undefined}
    />
  );
}
