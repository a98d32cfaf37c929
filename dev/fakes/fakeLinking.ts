import { DECLARED_SCHEMES } from '../../src/domain/links/schemes';
import { splitUrl } from '../../src/domain/links/splitUrl';
import type { LinkSource, UrlOpener } from '../../src/services/linking';
import { Emitter } from './emitter';
import { Barrier } from './timing';

export const DEFAULT_INSTALLED_SCHEMES = [
  'citymapper',
  'mailto',
  'slack',
  'spotify',
  'calshow',
  'strava',
  'audible',
  'notion',
  'shortcuts',
  'tel',
  'sms',
  'maps',
  'http',
  'https',
];

function getScheme(url: string): string {
  return splitUrl(url).scheme?.toLowerCase() ?? '';
}

export class FakeUrlOpener implements UrlOpener {
  installedSchemes = new Set(DEFAULT_INSTALLED_SCHEMES);
  /** Makes `openUrl` reject for an installed scheme too. */
  shouldFailOpen = false;
  /** Pause it to model the confirmation that iOS can show before it opens a URL. */
  readonly openBarrier = new Barrier();
  readonly canOpenCalls: string[] = [];
  /** The argument of every `openUrl` call, including failed and pending ones. */
  readonly openCalls: string[] = [];
  /** The URLs that opened. */
  readonly openedUrls: string[] = [];

  /** Follows RCTLinkingManager: a scheme that starts with "http" needs no declaration. */
  canOpenUrl(url: string): Promise<boolean> {
    this.canOpenCalls.push(url);
    const scheme = getScheme(url);
    return scheme.startsWith('http') || DECLARED_SCHEMES.includes(scheme)
      ? Promise.resolve(this.installedSchemes.has(scheme))
      : Promise.reject(new Error(`Scheme "${scheme}" is not in LSApplicationQueriesSchemes`));
  }

  async openUrl(url: string): Promise<void> {
    this.openCalls.push(url);
    await this.openBarrier.waitUntilReleased();
    if (this.shouldFailOpen || !this.installedSchemes.has(getScheme(url))) {
      throw new Error(`Unable to open URL: ${url}`);
    }
    this.openedUrls.push(url);
  }
}

/** `emit(url)` delivers a link to the running app. */
export class FakeLinkSource extends Emitter<string> implements LinkSource {
  initialUrl: string | null;

  constructor(initialUrl: string | null = null) {
    super();
    this.initialUrl = initialUrl;
  }

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }
}
