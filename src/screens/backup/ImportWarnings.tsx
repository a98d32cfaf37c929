import { Notice } from '../../components/Notice';
import type { ImportWarning } from '../../domain/backup/importWarning';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatCount } from '../../utils/formatText';
import { describeWarning } from './describeImport';

/** Shows as many warnings as leave the confirm button on screen. `ImportChangesScreen` lists all. */
export function ImportWarnings({ warnings }: { warnings: ImportWarning[] }) {
  const visibleCount = useIsCompactScreen() ? 1 : 2;
  const hiddenCount = warnings.length - visibleCount;
  const overflowText = `\n${formatCount(hiddenCount, 'more warning')} in “See what changes”.`;

  return warnings.slice(0, visibleCount).map((warning, index) => {
    const hasOverflowText = hiddenCount > 0 && index === visibleCount - 1;
    return (
      <Notice
        key={index}
        message={describeWarning(warning) + (hasOverflowText ? overflowText : '')}
      />
    );
  });
}
