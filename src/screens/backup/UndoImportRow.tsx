import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectUndoSnapshot, type ImportSource } from '../../store/backup/backupSlice';
import { createUndoImport, loadUndoSnapshot } from '../../store/backup/importThunks';
import { selectDeviceTime } from '../../store/device/deviceSlice';

const LABELS: Record<ImportSource, { title: string; dateLabel: string }> = {
  file: { title: 'Undo last import', dateLabel: 'Imported' },
  icloud: { title: 'Undo last restore', dateLabel: 'Restored' },
  undo: { title: 'Reverse last undo', dateLabel: 'Undone' },
};

export function UndoImportRow() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { formatRelativeDateTime } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const snapshot = useAppSelector(selectUndoSnapshot);

  useFocusEffect(useCallback(() => void dispatch(loadUndoSnapshot()), [dispatch]));

  if (!snapshot) {
    return null;
  }
  const { title, dateLabel } = LABELS[snapshot.replacedBy];
  return (
    <ListRow
      icon="undo-variant"
      title={title}
      subtitle={`${dateLabel} ${formatRelativeDateTime(snapshot.replacedAt, nowMs)}`}
      hasChevron
      onPress={() => navigation.navigate('ImportReview', createUndoImport(snapshot))}
    />
  );
}
