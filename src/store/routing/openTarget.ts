import { parseCommandUrl } from '../../domain/links/parseCommandUrl';
import type { UrlOpener } from '../../services/linking';

/** `unknown`: the scheme is not declared, so iOS refuses to say. */
export type InstallStatus = 'installed' | 'notInstalled' | 'unknown';

export type OpenFailure = 'notInstalled' | 'maybeNotInstalled' | 'openFailed';
export type OpenOutcome = 'opened' | OpenFailure;

export interface Target {
  /** Percent-encoded; null when the command's link is invalid. */
  url: string | null;
  installStatus: InstallStatus;
}

export async function checkTarget(urlOpener: UrlOpener, commandUrl: string): Promise<Target> {
  const result = parseCommandUrl(commandUrl);
  if (!result.ok) {
    return { url: null, installStatus: 'unknown' };
  }
  try {
    const canOpen = await urlOpener.canOpenUrl(result.url);
    return { url: result.url, installStatus: canOpen ? 'installed' : 'notInstalled' };
  } catch {
    return { url: result.url, installStatus: 'unknown' };
  }
}

/** Calls `openUrl` synchronously, unless the target is known to be unopenable. */
export async function openTarget(
  urlOpener: UrlOpener,
  { url, installStatus }: Target,
): Promise<OpenOutcome> {
  if (url === null) {
    return 'openFailed';
  }
  if (installStatus === 'notInstalled') {
    return 'notInstalled';
  }
  try {
    await urlOpener.openUrl(url);
    return 'opened';
  } catch {
    return installStatus === 'unknown' ? 'maybeNotInstalled' : 'openFailed';
  }
}
