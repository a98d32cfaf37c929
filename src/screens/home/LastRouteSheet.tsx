import { StyleSheet, View } from 'react-native';
import { PlaceholderTile } from '../../components/CommandTile';
import { SheetHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SceneTile } from '../../components/SceneTile';
import { Sheet } from '../../components/Sheet';
import {
  LOCATION_UNAVAILABLE_NOTE,
  NOT_INSTALLED_MESSAGE,
  NO_ROUTE_MESSAGE,
} from '../../constants/messages';
import type { LocationStatus, OpenStatus, RouteReason } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { capitalizeText } from '../../utils/formatText';
import { selectLastRouteSummary, type LastRouteSummary } from './selectLastRouteSummary';

const REASON_TEXTS: Record<RouteReason, { title: string; subtitle: string }> = {
  scene: { title: 'A deleted scene', subtitle: 'The best match at that time' },
  default: { title: 'Your default', subtitle: 'No scene matched at that time' },
  none: { title: 'Nothing opened', subtitle: NO_ROUTE_MESSAGE },
};

const OPEN_STATUS_TEXTS: Record<OpenStatus, string> = {
  opened: 'Opened',
  pending: 'Chosen, but iOS didn’t confirm that it opened',
  notInstalled: NOT_INSTALLED_MESSAGE,
  failed: 'The link didn’t open',
};

const LOCATION_MESSAGES: Partial<Record<LocationStatus, string>> = {
  unavailable: `Scenes with a place were skipped: ${LOCATION_UNAVAILABLE_NOTE}.`,
  imprecise: 'Precise Location was off, so scenes with a place may have been missed.',
};

function LastRouteDetails({ summary }: { summary: LastRouteSummary }) {
  const { lastRoute, scene, command, hasFailed } = summary;
  const navigation = useStackNavigation();
  const { formatRelativeDateTime } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const reasonText = REASON_TEXTS[lastRoute.reason];
  const locationMessage = lastRoute.locationStatus && LOCATION_MESSAGES[lastRoute.locationStatus];
  return (
    <>
      <SheetHeader
        title="Last result"
        subtitle={capitalizeText(formatRelativeDateTime(lastRoute.at, nowMs))}
      />
      <View style={styles.groups}>
        <ListGroup>
          <ListRow
            tile={
              <PlaceholderTile
                icon={scene ? 'layers-triple' : 'layers-off-outline'}
                size={ROW_TILE_SIZE}
              />
            }
            title={scene?.name ?? reasonText.title}
            isTitleProminent
            subtitle={reasonText.subtitle}
            hasChevron={scene !== undefined}
            onPress={scene && (() => navigation.replace('SceneEditor', { sceneId: scene.id }))}
          />
          {lastRoute.reason !== 'none' && (
            <ListRow
              tile={<SceneTile commandId={lastRoute.commandId} />}
              title={command?.title ?? 'A deleted command'}
              isTitleProminent
              subtitle={OPEN_STATUS_TEXTS[lastRoute.openStatus ?? 'pending']}
              subtitleColor={hasFailed ? 'warningText' : 'textSecondary'}
              hasChevron={command !== undefined}
              onPress={
                command && (() => navigation.replace('CommandEditor', { commandId: command.id }))
              }
            />
          )}
        </ListGroup>
        {locationMessage ? <Notice icon="map-marker-off" message={locationMessage} /> : null}
      </View>
    </>
  );
}

export function LastRouteSheet() {
  const summary = useAppSelector(selectLastRouteSummary);
  return <Sheet>{summary && <LastRouteDetails summary={summary} />}</Sheet>;
}

const styles = StyleSheet.create({
  groups: { gap: 12 },
});
