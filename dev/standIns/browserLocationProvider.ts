import type {
  LocationAuthorization,
  LocationPermission,
} from '../../src/services/locationProvider';
import type { FakeServices } from '../fakes/createFakeServices';
import { FakeLocationProvider } from '../fakes/fakeLocationProvider';
import type { BrowserUrlOpener } from './browserUrlOpener';

interface Dependencies extends Pick<FakeServices, 'clock' | 'dialogs' | 'appLifecycle'> {
  urlOpener: BrowserUrlOpener;
}

/** Shows the permission prompt as an alert, during which the app is inactive. */
export class BrowserLocationProvider extends FakeLocationProvider {
  private readonly dependencies: Dependencies;
  private readonly onPromptAnswer: (permission: LocationPermission) => void;

  constructor(dependencies: Dependencies, onPromptAnswer: (answer: LocationPermission) => void) {
    super(dependencies.clock);
    this.dependencies = dependencies;
    this.onPromptAnswer = onPromptAnswer;
  }

  override async requestAuthorization(): Promise<LocationAuthorization> {
    if (this.permission !== 'undetermined') {
      return this.getAuthorization();
    }
    const { appLifecycle, dialogs } = this.dependencies;
    appLifecycle.setState('inactive');
    const isAllowed = await dialogs.confirm({
      title: 'Allow “Cuehop” to use your location?',
      message:
        'Cuehop uses your location to open the right app for the place you are in, and to show where you are on the map.',
      confirmLabel: 'Allow While Using App',
      cancelLabel: 'Don’t Allow',
    });
    this.promptAnswer = isAllowed ? 'granted' : 'denied';
    const authorization = await super.requestAuthorization();
    this.onPromptAnswer(authorization.permission);
    appLifecycle.setState('active');
    return authorization;
  }

  override openSystemSettings(): Promise<void> {
    this.dependencies.urlOpener.recordOpenedUrl('app-settings:');
    return super.openSystemSettings();
  }
}
