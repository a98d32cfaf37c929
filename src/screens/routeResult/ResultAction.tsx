import { Button } from '../../components/Button';
import type { Command } from '../../domain/model/types';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { RouteFailure } from '../../store/routing/routingSlice';

const EDITOR_ROUTE_NAMES: string[] = ['CommandEditor', 'SceneEditor', 'PlacePicker'];

interface ResultActionProps {
  failure: RouteFailure;
  command: Command | undefined;
}

/** The next step that resolves `failure`. */
export function ResultAction({ failure, command }: ResultActionProps) {
  const navigation = useStackNavigation();

  /** A modal left open would cover the Settings tab. An open editor keeps its draft. */
  function openSettings() {
    const routeNames = navigation.getState().routes.map((route) => route.name);
    const editorDepth = routeNames.reverse().findIndex((name) => EDITOR_ROUTE_NAMES.includes(name));
    navigation.pop(editorDepth === -1 ? routeNames.length - 1 : editorDepth);
    navigation.navigate('SettingsTab', { screen: 'Settings', pop: true });
  }

  if (command) {
    return (
      <Button
        label="Edit command"
        onPress={() => navigation.replace('CommandEditor', { commandId: command.id })}
      />
    );
  }
  if (failure.type === 'noRoute') {
    return <Button label="Open Settings" onPress={openSettings} />;
  }
  return <Button label="Show my links" onPress={() => navigation.replace('Shortcuts')} />;
}
