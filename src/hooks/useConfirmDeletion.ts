import { isUnused, type Usage } from '../domain/model/findUsage';
import { formatList, quoteName } from '../utils/formatText';
import { useServices } from './useServices';

const NO_USAGE: Usage = { scenes: [], isDefault: false };

function describeUsage({ scenes, isDefault }: Usage): string {
  const sceneNames = formatList(scenes.map((scene) => quoteName(scene.name)));
  const sentences = [
    scenes.length > 0 &&
      `It’s used by the ${scenes.length === 1 ? 'scene' : 'scenes'} ${sceneNames}.`,
    isDefault && 'It’s your default command.',
    'Choose something else there first.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns a function that resolves whether to delete. A record in use gets an alert instead. */
export function useConfirmDeletion(): (name: string, usage?: Usage) => Promise<boolean> {
  const { dialogs, haptics } = useServices();
  return async (name, usage = NO_USAGE) => {
    if (!isUnused(usage)) {
      haptics.play('error');
      await dialogs.alert({
        title: `${quoteName(name)} can’t be deleted`,
        message: describeUsage(usage),
      });
      return false;
    }
    return dialogs.confirm({
      title: `Delete ${quoteName(name)}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  };
}
