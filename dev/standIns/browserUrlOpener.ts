import { Emitter } from '../fakes/emitter';
import { FakeUrlOpener } from '../fakes/fakeLinking';

/** Reports each opened URL to the banner and the log. The browser navigates nowhere. */
export class BrowserUrlOpener extends FakeUrlOpener {
  readonly opens = new Emitter();

  override async openUrl(url: string): Promise<void> {
    await super.openUrl(url);
    this.opens.emit();
  }

  /** Reports a URL that the system opens without `openUrl`. */
  recordOpenedUrl(url: string): void {
    this.openedUrls.push(url);
    this.opens.emit();
  }
}
