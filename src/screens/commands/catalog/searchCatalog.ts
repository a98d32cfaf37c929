import { APP_CATALOG, type CatalogApp, type CatalogCategory } from '../../../constants/appCatalog';
import { isAppInstalled } from '../../../store/device/installedApps';
import { filterByQuery } from '../../../utils/filterByQuery';

interface CatalogResults {
  /** The matches that `canOpenURL` confirmed. */
  installedApps: CatalogApp[];
  /** The other matches. No category is empty. */
  categories: CatalogCategory[];
}

export function searchCatalog(
  query: string,
  isInstalledByScheme: Partial<Record<string, boolean>>,
): CatalogResults {
  const isConfirmed = (app: CatalogApp) => isAppInstalled(isInstalledByScheme, app.url) === true;
  const matches = APP_CATALOG.map(({ title, apps }) => ({
    title,
    apps: filterByQuery(apps, query, (app) => `${app.title} ${app.chineseName ?? ''} ${app.url}`),
  }));
  return {
    installedApps: matches.flatMap(({ apps }) => apps.filter(isConfirmed)),
    categories: matches
      .map(({ title, apps }) => ({ title, apps: apps.filter((app) => !isConfirmed(app)) }))
      .filter(({ apps }) => apps.length > 0),
  };
}
