import type {
  AlertOptions,
  Clipboard,
  ConfirmOptions,
  Dialogs,
  Haptics,
  HapticType,
} from '../../src/services/feedback';
import { Emitter } from './emitter';

export type Dialog = ({ type: 'alert' } & AlertOptions) | ({ type: 'confirm' } & ConfirmOptions);

/** A dialog stays open until `answer` is called. Later dialogs queue behind it. */
export class FakeDialogs implements Dialogs {
  readonly history: Dialog[] = [];
  /** Emits whenever `openDialog` may have changed. */
  readonly changes = new Emitter();
  private readonly queue: { dialog: Dialog; resolve: (isConfirmed: boolean) => void }[] = [];

  get openDialog(): Dialog | null {
    return this.queue[0]?.dialog ?? null;
  }

  async alert(options: AlertOptions): Promise<void> {
    await this.showDialog({ type: 'alert', ...options });
  }

  confirm(options: ConfirmOptions): Promise<boolean> {
    return this.showDialog({ type: 'confirm', ...options });
  }

  /** Taps the open dialog's confirm or "OK" button (true) or its cancel button (false). */
  answer(isConfirmed: boolean): void {
    const entry = this.queue.shift();
    if (entry === undefined) {
      throw new Error('answer was called while openDialog is null');
    }
    entry.resolve(isConfirmed);
    this.changes.emit();
  }

  private showDialog(dialog: Dialog): Promise<boolean> {
    this.history.push(dialog);
    return new Promise((resolve) => {
      this.queue.push({ dialog, resolve });
      this.changes.emit();
    });
  }
}

export class FakeClipboard implements Clipboard {
  readonly copiedTexts: string[] = [];

  setText(text: string): void {
    this.copiedTexts.push(text);
  }
}

export class FakeHaptics implements Haptics {
  readonly playedTypes: HapticType[] = [];

  play(type: HapticType): void {
    this.playedTypes.push(type);
  }
}
