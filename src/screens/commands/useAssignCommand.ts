import { useAppDispatch } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { settingsChanged } from '../../store/configuration/configurationSlice';
import type { CommandAssignment } from '../../types/navigation';

/** Returns a function that hands a command to the screen that asked for one, and goes back to it. */
export function useAssignCommand(assignment: CommandAssignment | undefined) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  return (commandId: string | null) => {
    if (assignment === 'scene') {
      navigation.popTo('SceneEditor', { pickedValues: { commandId } }, { merge: true });
      return;
    }
    if (assignment === 'default') {
      dispatch(settingsChanged({ defaultCommandId: commandId }));
    }
    navigation.goBack();
  };
}
