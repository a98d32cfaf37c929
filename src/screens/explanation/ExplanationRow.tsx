import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SceneTile } from '../../components/SceneTile';
import type { SceneExplanation } from '../../domain/routing/explainScenes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectPlaceById, selectSceneById } from '../../store/configuration/selectors';
import {
  selectIsLocationUnavailable,
  selectLocalTime,
  selectIsPreviewPending,
} from '../../store/routing/previewSelectors';
import { describeMatch, RANKING_RULE_PHRASES } from '../../utils/describeMatch';
import { capitalizeText, joinDetails, quoteName } from '../../utils/formatText';

function useExplanationText(explanation: SceneExplanation): string {
  const timeFormatter = useTimeFormatter();
  const { weekday } = useAppSelector(selectLocalTime);
  const isLocationUnavailable = useAppSelector(selectIsLocationUnavailable);
  const place = useAppSelector((state) => selectPlaceById(state, explanation.scene.placeId));
  const bestMatch = useAppSelector((state) =>
    explanation.matchStatus === 'outranked'
      ? selectSceneById(state, explanation.outrankedBySceneId)
      : undefined,
  );
  const description = describeMatch(explanation, place, weekday, timeFormatter);

  if (explanation.matchStatus === 'outranked') {
    return `Matches, but ${quoteName(bestMatch?.name ?? '')} ${RANKING_RULE_PHRASES[explanation.decidingRule]}`;
  }
  if (explanation.matchStatus === 'bestMatch') {
    return capitalizeText(joinDetails(description, `priority ${explanation.scene.priority}`));
  }
  if (explanation.matchStatus === 'locationUnavailable' && !isLocationUnavailable) {
    return `Matches if you’re near ${place?.name ?? 'its place'}`;
  }
  return description;
}

export function ExplanationRow({ explanation }: { explanation: SceneExplanation }) {
  const { scene, matchStatus } = explanation;
  const navigation = useStackNavigation();
  const isPending = useAppSelector(selectIsPreviewPending);
  const subtitle = useExplanationText(explanation);
  const badge =
    (matchStatus === 'bestMatch' && (
      <Badge label={isPending ? 'Best so far' : 'Best match'} tone="accent" />
    )) ||
    (matchStatus === 'outranked' && <Badge label="Outranked" />);
  return (
    <ListRow
      tile={<SceneTile commandId={scene.commandId} />}
      title={scene.name}
      isTitleProminent
      subtitle={subtitle}
      trailing={badge}
      hasChevron={!badge}
      onPress={() => navigation.replace('SceneEditor', { sceneId: scene.id })}
    />
  );
}
