import type { IconName } from '../../components/Icon';
import { NOT_INSTALLED_MESSAGE, NO_ROUTE_MESSAGE } from '../../constants/messages';
import { ROUTE_LINK } from '../../domain/links/deepLinks';
import type { Command, Scene } from '../../domain/model/types';
import type { RouteFailure, TargetFailure } from '../../store/routing/routingSlice';
import { quoteName } from '../../utils/formatText';

export interface FailureDescription {
  title: string;
  message: string;
  icon: IconName;
}

function describeTargetFailure(
  failure: TargetFailure,
  commandTitle: string,
  scene: Scene | undefined,
): Omit<FailureDescription, 'icon'> {
  let introduction = '';
  if (scene) {
    introduction = `${quoteName(scene.name)} matched. `;
  } else if (failure.reason === 'default') {
    introduction = 'No scene matched, so Cuehop tried your default. ';
  }
  const title = `Couldn’t open ${commandTitle}`;
  switch (failure.type) {
    case 'notInstalled':
      return {
        title: NOT_INSTALLED_MESSAGE,
        message: `${introduction}Nothing on this iPhone opens the link for ${commandTitle}.`,
      };
    case 'maybeNotInstalled':
      return {
        title,
        message: `${introduction}The app may not be installed, or its link may have changed.`,
      };
    case 'openFailed':
      return {
        title,
        message: `${introduction}iOS didn’t open the link. If you didn’t cancel it, check the link.`,
      };
  }
}

export function describeFailure(
  failure: RouteFailure,
  command: Command | undefined,
  scene: Scene | undefined,
): FailureDescription {
  switch (failure.type) {
    case 'noRoute':
      return {
        icon: 'layers-off-outline',
        title: NO_ROUTE_MESSAGE,
        message: 'With a default command, Go always has something to open.',
      };
    case 'invalidLink':
      return {
        icon: 'link-variant-off',
        title: 'Link not recognised',
        message: `Check your shortcut for a typo. Cuehop opens ${ROUTE_LINK} and each command’s own link.`,
      };
    case 'unknownCommand':
      return {
        icon: 'help',
        title: 'Command not found',
        message: 'It may have been deleted. Copy a current link and update your shortcut.',
      };
    case 'loop':
      return {
        icon: 'sync-off',
        title: 'Stopped a loop',
        message:
          'Cuehop was triggered more than 5 times in 10 seconds. Check for a shortcut or automation that opens Cuehop again.',
      };
    default:
      return {
        icon: 'alert-outline',
        ...describeTargetFailure(failure, command?.title ?? 'the command', scene),
      };
  }
}
