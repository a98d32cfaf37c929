import { EditorForm } from '../../../components/form/EditorForm';
import { COMMAND_COLORS } from '../../../constants/theme';
import { commandDraftSchema } from '../../../domain/model/recordSchemas';
import type { CommandDraft } from '../../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRecordLimit } from '../../../hooks/useRecordLimit';
import { saveCommand } from '../../../store/configuration/commandThunks';
import { selectCommandById } from '../../../store/configuration/selectors';
import { toastShown } from '../../../store/toast/toastSlice';
import type { ScreenProps } from '../../../types/navigation';
import { quoteName } from '../../../utils/formatText';
import { useAssignCommand } from '../useAssignCommand';
import { CommandFields } from './CommandFields';
import { SavedCommandActions } from './SavedCommandActions';

const NEW_COMMAND_DRAFT: CommandDraft = {
  title: '',
  url: '',
  icon: '',
  color: COMMAND_COLORS.blue,
  pinned: true,
};

export function CommandEditorScreen({ route }: ScreenProps<'CommandEditor'>) {
  const { commandId, template, assignment, pickedValues } = route.params;
  const dispatch = useAppDispatch();
  const discardGuard = useDiscardGuard();
  const assignCommand = useAssignCommand(assignment);
  const checkCapacity = useRecordLimit('command');
  const command = useAppSelector((state) => selectCommandById(state, commandId));

  function saveAndExit(draft: CommandDraft) {
    if (command || checkCapacity()) {
      const savedCommandId = dispatch(saveCommand(draft, commandId));
      discardGuard.allowExit();
      assignCommand(savedCommandId);
      // A new command goes last, where it can be out of sight.
      if (!command && !assignment) {
        dispatch(toastShown(`Added ${quoteName(draft.title.trim())}`));
      }
    }
  }

  return (
    <EditorForm<CommandDraft>
      schema={commandDraftSchema}
      savedValues={command}
      newValues={{ ...NEW_COMMAND_DRAFT, ...template }}
      discardGuard={discardGuard}
      pickedValues={pickedValues}
      onSubmit={saveAndExit}
    >
      <CommandFields screenTitle={commandId ? 'Edit command' : 'New command'}>
        {command && <SavedCommandActions command={command} discardGuard={discardGuard} />}
      </CommandFields>
    </EditorForm>
  );
}
