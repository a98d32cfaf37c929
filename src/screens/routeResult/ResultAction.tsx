import { Button } from '../../components/Button';
import type { Command } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectCommands } from '../../store/configuration/selectors';
import type { RouteFailure } from '../../store/routing/routingSlice';

const EDITOR_ROUTE_NAMES: string[] = ['CommandEditor', 'SceneEditor', 'PlacePicker'];

interface ResultActionProps {
  failure: RouteFailure;
  command: Command | undefined;
}

/** The next step that resolves `failure`. */
export function ResultAction({ failure, command }: ResultActionProps) {
  const navigation = useStackNavigation();
  const hasCommands = useAppSelector((state) => selectCommands(state).length > 0);

  /** Topmost first. */
  function getRoutes() {
    return [...navigation.getState().routes].reverse();
  }

  /** A modal left open would cover the next screen. An open editor stays, with its draft. */
  function closeModals() {
    const routes = getRoutes();
    const editorDepth = routes.findIndex(({ name }) => EDITOR_ROUTE_NAMES.includes(name));
    navigation.pop(editorDepth === -1 ? routes.length - 1 : editorDepth);
  }

  /** Returns to the command's editor if it is open, so that the stack holds only one. */
  function editCommand(commandId: string) {
    const editorDepth = getRoutes().findIndex(
      ({ name, params }) =>
        name === 'CommandEditor' &&
        params &&
        'commandId' in params &&
        params.commandId === commandId,
    );
    if (editorDepth === -1) {
      closeModals();
      navigation.push('CommandEditor', { commandId });
    } else {
      navigation.pop(editorDepth);
    }
  }

  function openSettings(screen: 'Settings' | 'Shortcuts') {
    closeModals();
    navigation.navigate('SettingsTab', { screen, pop: true, initial: screen === 'Settings' });
  }

  if (command) {
    return <Button label="Edit command" onPress={() => editCommand(command.id)} />;
  }
  if (failure.type === 'loop') {
    return null;
  }
  if (failure.type !== 'noRoute') {
    return <Button label="Show my links" onPress={() => openSettings('Shortcuts')} />;
  }
  return (
    <>
      {!hasCommands && (
        <Button
          label="Add your first command"
          onPress={() => navigation.replace('AppCatalog', { assignment: 'default' })}
        />
      )}
      <Button
        label="Open Settings"
        variant={hasCommands ? 'primary' : 'secondary'}
        onPress={() => openSettings('Settings')}
      />
    </>
  );
}
