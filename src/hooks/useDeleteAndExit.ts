import type { Usage } from '../domain/model/findUsage';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useConfirmDeletion } from './useConfirmDeletion';
import type { DiscardGuard } from './useDiscardGuard';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that confirms the deletion of an editor's record, then leaves the editor. */
export function useDeleteAndExit(discardGuard: DiscardGuard) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmDeletion = useConfirmDeletion();
  return async (deleteRecord: AppThunk, recordName: string, usage?: Usage) => {
    if (await confirmDeletion(recordName, usage)) {
      discardGuard.allowExit();
      navigation.goBack();
      dispatch(deleteRecord);
    }
  };
}
