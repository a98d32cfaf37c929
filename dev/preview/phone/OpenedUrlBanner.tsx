import type { PreviewController } from '../previewController';
import { useOpenedUrls } from '../usePreviewState';

/** Stands for the switch to another app. Its CSS animation ends hidden, and `key` restarts it. */
export function OpenedUrlBanner({ controller }: { controller: PreviewController }) {
  const openedUrls = useOpenedUrls(controller);
  // The text is CSS content, so that a test's text query matches the app only.
  return (
    openedUrls.length > 0 && (
      <div
        key={openedUrls.length}
        className="opened-url-banner"
        data-testid="opened-url-banner"
        data-url={openedUrls.at(-1)}
        aria-hidden
      />
    )
  );
}
