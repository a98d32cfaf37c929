import { DECLARED_SCHEMES } from '../../domain/links/schemes';
import { splitUrl } from '../../domain/links/splitUrl';
import { checkTarget } from '../routing/openTarget';
import type { AppThunk } from '../types';
import { installedAppsChecked } from './installedAppsSlice';

export function checkInstalledApps(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { urlOpener }) => {
    const isInstalledByScheme: Record<string, boolean> = {};
    await Promise.all(
      DECLARED_SCHEMES.map(async (scheme) => {
        const { installStatus } = await checkTarget(urlOpener, `${scheme}://`);
        if (installStatus !== 'unknown') {
          isInstalledByScheme[scheme] = installStatus === 'installed';
        }
      }),
    );
    dispatch(installedAppsChecked(isInstalledByScheme));
  };
}

/** Undefined when iOS does not say. */
export function isAppInstalled(
  isInstalledByScheme: Partial<Record<string, boolean>>,
  url: string,
): boolean | undefined {
  const scheme = splitUrl(url).scheme?.toLowerCase() ?? '';
  return DECLARED_SCHEMES.includes(scheme) ? isInstalledByScheme[scheme] : undefined;
}
