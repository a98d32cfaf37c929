import type { SceneDraft } from '../domain/model/types';
import { COMMAND_COLORS } from './theme';

interface SceneTemplate {
  /** Replaces the editor's hint under "Anywhere". */
  placeHint?: string;
  icon: string;
  color: string;
  draft: Pick<SceneDraft, 'name' | 'weekdays' | 'startMinute' | 'endMinute' | 'priority'>;
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const sceneTemplates: SceneTemplate[] = [
  {
    placeHint: 'Add your home, to match only there',
    icon: '🚇',
    color: COMMAND_COLORS.green,
    draft: {
      name: 'Morning commute',
      weekdays: MONDAY_TO_FRIDAY,
      startMinute: 7 * 60 + 30,
      endMinute: 9 * 60 + 30,
      priority: 70,
    },
  },
  {
    placeHint: 'Add your office, to match only there',
    icon: '💼',
    color: COMMAND_COLORS.purple,
    draft: {
      name: 'At the office',
      weekdays: MONDAY_TO_FRIDAY,
      startMinute: 9 * 60,
      endMinute: 18 * 60,
      priority: 50,
    },
  },
  {
    icon: '🌙',
    color: COMMAND_COLORS.indigo,
    draft: {
      name: 'Evening',
      weekdays: [],
      startMinute: 19 * 60,
      endMinute: 23 * 60,
      priority: 30,
    },
  },
];
