export interface AlertOptions {
  title: string;
  message?: string;
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves when the user taps "OK". */
  alert(options: AlertOptions): Promise<void>;
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface Clipboard {
  setText(text: string): void;
}

export type HapticType = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  play(type: HapticType): void;
}
