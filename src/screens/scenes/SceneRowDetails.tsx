import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { Scene } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectCommandById,
  selectPlaceById,
  selectSceneById,
} from '../../store/configuration/selectors';
import { selectRoutePreview } from '../../store/routing/previewSelectors';
import { selectShadowedBySceneId } from '../../store/routing/timelineSelectors';
import { describeDanglingReferences } from '../../utils/describeMatch';
import { quoteName, shortenName } from '../../utils/formatText';

// Each part subscribes on its own, so that a change to one scene re-renders no other row.

export function NowBadge({ sceneId }: { sceneId: string }) {
  const isBestMatch = useAppSelector((state) => {
    const preview = selectRoutePreview(state);
    return preview.sceneId === sceneId && preview.locationState !== 'pending';
  });
  return isBestMatch ? <Badge label="Now" tone="accent" /> : null;
}

export function SceneTarget({ scene }: { scene: Scene }) {
  const place = useAppSelector((state) => selectPlaceById(state, scene.placeId));
  const command = useAppSelector((state) => selectCommandById(state, scene.commandId));
  const missingPlaceName = scene.danglingReferences?.includes('place') ? 'No place' : 'Anywhere';
  const target = `${shortenName(place?.name ?? missingPlaceName)} → ${shortenName(command?.title ?? 'No command')}`;
  return (
    <AppText variant="caption" color="textSecondary">
      {`${target}\u00a0· Priority\u00a0${scene.priority}`}
    </AppText>
  );
}

export function SceneWarning({ scene }: { scene: Scene }) {
  const shadowingName = useAppSelector(
    (state) => selectSceneById(state, selectShadowedBySceneId(state, scene))?.name,
  );
  const message = scene.danglingReferences
    ? describeDanglingReferences(scene.danglingReferences)
    : shadowingName && `Never wins: ${quoteName(shadowingName)} always outranks it`;
  if (!message) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <Icon name="alert" size={14} color="warningText" />
      <AppText variant="caption" color="warningText" style={styles.shrinkable}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  warning: { flexDirection: 'row', alignItems: 'center', marginTop: 3, gap: 5 },
});
