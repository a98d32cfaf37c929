import { PlaceholderTile } from '../../../components/CommandTile';
import { ListRow, ROW_TILE_SIZE } from '../../../components/ListRow';
import { SceneTile } from '../../../components/SceneTile';
import { MINUTES_PER_DAY } from '../../../domain/model/limits';
import type { TimelineSegment } from '../../../domain/routing/buildDayTimeline';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { selectDefaultCommandId } from '../../../store/configuration/selectors';
import { getWeekdayName } from '../../../utils/formatSchedule';
import { capitalizeText, joinDetails } from '../../../utils/formatText';
import { useSegmentCommand } from './useSegmentCommand';

interface SegmentRowProps {
  segment: TimelineSegment;
  /** Names the day before the hours. */
  weekday?: number;
}

/** Opens the segment's scene, or the default command's picker where no scene matches. */
export function SegmentRow({ segment, weekday }: SegmentRowProps) {
  const { scene, startMinute, endMinute } = segment;
  const navigation = useStackNavigation();
  const { formatMinuteRange } = useTimeFormatter();
  const defaultCommandId = useAppSelector(selectDefaultCommandId);
  const command = useSegmentCommand(segment);
  const isAllDay = endMinute - startMinute === MINUTES_PER_DAY;
  const hours = isAllDay ? 'all day' : formatMinuteRange(startMinute, endMinute);
  const period =
    weekday === undefined ? capitalizeText(hours) : `${getWeekdayName(weekday)} ${hours}`;

  function openEditor() {
    if (scene) {
      navigation.navigate('SceneEditor', { sceneId: scene.id });
    } else {
      navigation.navigate('CommandPicker', {
        assignment: 'default',
        selectedCommandId: defaultCommandId,
      });
    }
  }

  return (
    <ListRow
      tile={
        command ? (
          <SceneTile commandId={command.id} />
        ) : (
          <PlaceholderTile icon="cancel" size={ROW_TILE_SIZE} />
        )
      }
      title={scene?.name ?? (command ? 'Your default' : 'No scene')}
      isTitleProminent
      subtitle={joinDetails(period, `opens ${command?.title ?? 'nothing'}`)}
      subtitleLineCount={2}
      hasChevron
      onPress={openEditor}
    />
  );
}
