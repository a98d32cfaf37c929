import type { CommandTemplate } from '../../../constants/appCatalog';
import { truncateToCodePoints } from '../../../domain/model/codePoints';
import { MAX_TITLE_LENGTH } from '../../../domain/model/limits';

export interface BuilderFormProps {
  onBack: () => void;
  onBuild: (template: CommandTemplate) => void;
  /** Reports whether leaving would lose typed text. */
  onDirtyChange: (isDirty: boolean) => void;
}

export function formatCommandTitle(text: string): string {
  return truncateToCodePoints(text.trim(), MAX_TITLE_LENGTH);
}
