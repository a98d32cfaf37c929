import type { CommandDraft } from '../domain/model/types';
import categories from './catalogCategories.json';

/** The fields that the catalog fills in. */
export type CommandTemplate = Omit<CommandDraft, 'pinned'>;

export interface CatalogApp extends CommandTemplate {
  chineseName?: string;
}

export interface CatalogCategory {
  title: string;
  apps: CatalogApp[];
}

/** The links come from app makers' documentation and public lists. None was tried on an iPhone. */
export const APP_CATALOG: CatalogCategory[] = categories;
