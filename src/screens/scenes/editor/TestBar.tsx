import { useState } from 'react';
import { useFormState } from 'react-final-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import type { SceneDraft } from '../../../domain/model/types';
import type { RoutingRules } from '../../../domain/routing/resolveRoute';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectRoutingRules } from '../../../store/configuration/selectors';
import { testSceneDraft } from '../../../store/routing/testSceneDraft';
import {
  summarizeMismatch,
  summarizeTest,
  UNTESTED_SUMMARY,
  type TestSummary,
} from './summarizeTest';

interface CompletedTest {
  draft: SceneDraft;
  rules: RoutingRules;
  summary: TestSummary;
}

export function TestBar({ sceneId }: { sceneId: string | undefined }) {
  const dispatch = useAppDispatch();
  const timeFormatter = useTimeFormatter();
  const { floatingBarOffset } = useBottomInsets();
  const rules = useAppSelector(selectRoutingRules);
  const { values: draft, errors } = useFormState<SceneDraft>({
    subscription: { values: true, errors: true },
  });
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<CompletedTest>();
  // A result describes only the draft and the rules that it was computed for.
  const summary =
    lastTest?.draft === draft && lastTest.rules === rules ? lastTest.summary : undefined;
  useAnnouncement(summary && `${summary.title}. ${summary.message}`);

  async function evaluateDraft(): Promise<TestSummary> {
    const conditionError = (errors?.endMinute ?? errors?.placeId) as string | undefined;
    return conditionError
      ? summarizeMismatch(conditionError)
      : summarizeTest(await dispatch(testSceneDraft(draft, sceneId)), rules, timeFormatter);
  }

  async function runTest() {
    setLastTest(undefined);
    setIsTesting(true);
    setLastTest({ draft, rules, summary: await evaluateDraft() });
    setIsTesting(false);
  }

  return (
    <Notice
      {...(summary ?? UNTESTED_SUMMARY)}
      maxFontScale={1.3}
      action={
        <Button
          label="Test now"
          variant="inverse"
          isCompact
          isBusy={isTesting}
          onPress={() => void runTest()}
        />
      }
      style={[styles.bar, { marginBottom: floatingBarOffset + 4 }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SCREEN_MARGIN, marginTop: 8, borderRadius: RADII.card },
});
