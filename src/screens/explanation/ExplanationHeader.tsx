import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CommandTile, PlaceholderTile } from '../../components/CommandTile';
import { SheetHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { LOCATION_UNAVAILABLE_NOTE } from '../../constants/messages';
import type { Command } from '../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectCommandById } from '../../store/configuration/selectors';
import { selectIsLocating } from '../../store/location/locationSlice';
import { requestFix } from '../../store/location/locationThunks';
import { selectCurrentPlace } from '../../store/location/positionSelectors';
import {
  selectLocalTime,
  selectRoutePreview,
  selectUsableFix,
} from '../../store/routing/previewSelectors';
import type { RootState } from '../../store/types';
import { formatAccuracy } from '../../utils/formatLocation';
import { formatLocalTime } from '../../utils/formatSchedule';
import { joinDetails } from '../../utils/formatText';

function selectPositionText(state: RootState): string | undefined {
  const fix = selectUsableFix(state);
  if (fix === null) {
    return selectRoutePreview(state).locationState === 'unavailable'
      ? LOCATION_UNAVAILABLE_NOTE
      : undefined;
  }
  const place = selectCurrentPlace(state);
  return `${place ? `at ${place.name}` : 'elsewhere'}, ${formatAccuracy(fix.accuracyM)}`;
}

function PendingLocationNotice() {
  const dispatch = useAppDispatch();
  const isLocating = useAppSelector(selectIsLocating);
  return (
    <Notice
      tone="neutral"
      icon="crosshairs-gps"
      message="A scene with a place could win now."
      action={
        <Button
          label="Locate me"
          isCompact
          isBusy={isLocating}
          onPress={() => void dispatch(requestFix({ mayPrompt: true, mode: 'cached' }))}
        />
      }
      style={styles.notice}
    />
  );
}

function DefaultRow({ command }: { command: Command | undefined }) {
  const navigation = useStackNavigation();
  return (
    <ListGroup>
      <ListRow
        tile={
          command ? (
            <CommandTile command={command} size={ROW_TILE_SIZE} />
          ) : (
            <PlaceholderTile icon="cancel" size={ROW_TILE_SIZE} />
          )
        }
        title={command?.title ?? 'No default set'}
        isTitleProminent
        subtitle={
          command ? 'Opens when no scene matches' : 'Choose what opens when no scene matches'
        }
        trailing={command && <Badge label="Default" tone="accent" />}
        hasChevron={!command}
        onPress={() =>
          navigation.replace('CommandPicker', {
            assignment: 'default',
            selectedCommandId: command?.id ?? null,
          })
        }
      />
    </ListGroup>
  );
}

export function ExplanationHeader() {
  const timeFormatter = useTimeFormatter();
  const localTime = useAppSelector(selectLocalTime);
  const positionText = useAppSelector(selectPositionText);
  const { reason, commandId, locationState } = useAppSelector(selectRoutePreview);
  const command = useAppSelector((state) => selectCommandById(state, commandId));
  const isPending = locationState === 'pending';
  const settledTitle = command ? `Why ${command.title}?` : 'Why nothing?';
  return (
    <>
      <SheetHeader
        title={isPending ? 'It depends on where you are' : settledTitle}
        subtitle={joinDetails(formatLocalTime(localTime, timeFormatter), positionText)}
      />
      {isPending && <PendingLocationNotice />}
      {reason !== 'scene' && !isPending && <DefaultRow command={command} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
});
