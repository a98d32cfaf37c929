import { CloudRestoreScreen } from '../screens/backup/CloudRestoreScreen';
import { ImportChangesScreen } from '../screens/backup/ImportChangesScreen';
import { ImportReviewSheet } from '../screens/backup/ImportReviewSheet';
import { RestoreOptionsSheet } from '../screens/backup/RestoreOptionsSheet';
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from './stack';

export const backupScreens = (
  <>
    <Stack.Screen name="CloudRestore" getComponent={() => CloudRestoreScreen} />
    <Stack.Screen
      name="ImportChanges"
      getComponent={() => ImportChangesScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="RestoreOptions" getComponent={() => RestoreOptionsSheet} />
      <Stack.Screen name="ImportReview" getComponent={() => ImportReviewSheet} />
    </Stack.Group>
  </>
);
