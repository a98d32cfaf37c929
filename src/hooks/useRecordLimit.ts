import { MAX_RECORD_COUNT } from '../domain/model/limits';
import { formatCount } from '../utils/formatText';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

type RecordType = 'command' | 'place' | 'scene';

/** Returns a function that tells whether one more record fits, and alerts the user if not. */
export function useRecordLimit(recordType: RecordType): () => boolean {
  const { dialogs } = useServices();
  const isFull = useAppSelector(
    (state) => state.configuration[`${recordType}s`].length >= MAX_RECORD_COUNT,
  );
  return () => {
    if (isFull) {
      void dialogs.alert({
        title: `No room for another ${recordType}`,
        message: `Cuehop keeps up to ${formatCount(MAX_RECORD_COUNT, recordType)}. Delete one to add another.`,
      });
    }
    return !isFull;
  };
}
