import { useSyncExternalStore } from 'react';
import type { PreviewOptions } from './options';
import type { PreviewController } from './previewController';

export function usePreviewOptions(controller: PreviewController): PreviewOptions {
  return useSyncExternalStore(controller.optionChanges.subscribe, () => controller.options);
}

/** Oldest first. */
export function useOpenedUrls({ services: { urlOpener } }: PreviewController): string[] {
  const urlCount = useSyncExternalStore(
    urlOpener.opens.subscribe,
    () => urlOpener.openedUrls.length,
  );
  return urlOpener.openedUrls.slice(0, urlCount);
}
