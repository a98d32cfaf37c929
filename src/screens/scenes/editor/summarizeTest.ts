import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../components/tones';
import { LOCATION_UNAVAILABLE_NOTE } from '../../../constants/messages';
import { findById } from '../../../domain/model/indexById';
import type { RoutingRules } from '../../../domain/routing/resolveRoute';
import type { SceneTestResult } from '../../../store/routing/testSceneDraft';
import type { TimeFormatter } from '../../../utils/createTimeFormatter';
import { describeMatch, RANKING_RULE_PHRASES } from '../../../utils/describeMatch';
import { formatLocalTime } from '../../../utils/formatSchedule';
import { joinDetails, quoteName } from '../../../utils/formatText';

export interface TestSummary {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

export const UNTESTED_SUMMARY: TestSummary = {
  tone: 'neutral',
  icon: 'flask-outline',
  title: 'Would it match?',
  message: 'Check it before you save',
};

export function summarizeMismatch(message: string): TestSummary {
  return { tone: 'warning', icon: 'close-circle', title: 'Doesn’t match', message };
}

export function summarizeTest(
  { explanation, localTime, isLocationUnavailable }: SceneTestResult,
  { scenes, places }: RoutingRules,
  timeFormatter: TimeFormatter,
): TestSummary {
  if (!explanation) {
    return UNTESTED_SUMMARY;
  }
  if (explanation.matchStatus === 'outranked') {
    const bestMatchName = findById(scenes, explanation.outrankedBySceneId)?.name ?? '';
    const message = `But ${quoteName(bestMatchName)} ${RANKING_RULE_PHRASES[explanation.decidingRule]}`;
    return { tone: 'warning', icon: 'alert', title: 'Matches', message };
  }
  const place = findById(places, explanation.scene.placeId);
  const details = joinDetails(
    formatLocalTime(localTime, timeFormatter),
    describeMatch(explanation, place, localTime.weekday, timeFormatter),
  );
  if (explanation.matchStatus !== 'bestMatch') {
    return summarizeMismatch(details);
  }
  const message = joinDetails(details, isLocationUnavailable && LOCATION_UNAVAILABLE_NOTE);
  return { tone: 'accent', icon: 'check-circle', title: 'Matches', message };
}
