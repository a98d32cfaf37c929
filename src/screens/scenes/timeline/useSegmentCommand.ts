import type { Command } from '../../../domain/model/types';
import type { TimelineSegment } from '../../../domain/routing/buildDayTimeline';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCommandById, selectDefaultCommandId } from '../../../store/configuration/selectors';

/** What Go opens during `segment`: its scene's command, else the default. */
export function useSegmentCommand({ scene }: TimelineSegment): Command | undefined {
  return useAppSelector((state) =>
    selectCommandById(state, scene?.commandId ?? selectDefaultCommandId(state)),
  );
}
