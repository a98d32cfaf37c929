import { useState } from 'react';
import { useFormState } from 'react-final-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { Tone } from '../../../components/tones';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { findById } from '../../../domain/model/indexById';
import type { SceneDraft } from '../../../domain/model/types';
import type { RoutingRules } from '../../../domain/routing/resolveRoute';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectRoutingRules } from '../../../store/configuration/selectors';
import { testSceneDraft, type SceneTestResult } from '../../../store/routing/testSceneDraft';
import type { TimeFormatter } from '../../../utils/createTimeFormatter';
import { describeMatch, RANKING_RULE_PHRASES } from '../../../utils/describeMatch';
import { formatLocalTime } from '../../../utils/formatSchedule';
import { joinDetails, quoteName } from '../../../utils/formatText';

interface TestSummary {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

const UNTESTED_SUMMARY: TestSummary = {
  tone: 'neutral',
  icon: 'flask-outline',
  title: 'Would it match?',
  message: 'Check it before you save',
};

function summarizeResult(
  { explanation, localTime }: SceneTestResult,
  { scenes, places }: RoutingRules,
  timeFormatter: TimeFormatter,
): TestSummary {
  if (!explanation) {
    return UNTESTED_SUMMARY;
  }
  if (explanation.matchStatus === 'outranked') {
    const winnerName = findById(scenes, explanation.outrankedBySceneId)?.name ?? '';
    const message = `But ${quoteName(winnerName)} ${RANKING_RULE_PHRASES[explanation.decidingRule]}`;
    return { tone: 'warning', icon: 'alert', title: 'Matches', message };
  }
  const place = findById(places, explanation.scene.placeId);
  const message = joinDetails(
    formatLocalTime(localTime, timeFormatter),
    describeMatch(explanation, place, localTime.weekday, timeFormatter),
  );
  return explanation.matchStatus === 'bestMatch'
    ? { tone: 'accent', icon: 'check-circle', title: 'Matches', message }
    : { tone: 'warning', icon: 'close-circle', title: 'Doesn’t match', message };
}

export function TestBar({ sceneId }: { sceneId: string | undefined }) {
  const dispatch = useAppDispatch();
  const timeFormatter = useTimeFormatter();
  const { floatingBarOffset } = useBottomInsets();
  const rules = useAppSelector(selectRoutingRules);
  const { values: draft } = useFormState<SceneDraft>({ subscription: { values: true } });
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<{ draft: SceneDraft; result: SceneTestResult }>();
  // A result describes only the draft that it was computed for.
  const result = lastTest?.draft === draft && !isTesting ? lastTest.result : undefined;
  const summary = result ? summarizeResult(result, rules, timeFormatter) : UNTESTED_SUMMARY;
  useAnnouncement(result && `${summary.title}. ${summary.message}`);

  async function testDraft() {
    setIsTesting(true);
    setLastTest({ draft, result: await dispatch(testSceneDraft(draft, sceneId)) });
    setIsTesting(false);
  }

  return (
    <Notice
      {...summary}
      action={
        <Button
          label="Test now"
          variant="inverse"
          isCompact
          isBusy={isTesting}
          onPress={() => void testDraft()}
        />
      }
      style={[styles.bar, { marginBottom: floatingBarOffset + 4 }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SCREEN_MARGIN, marginTop: 8, borderRadius: RADII.card },
});
