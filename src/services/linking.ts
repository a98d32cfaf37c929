import type { Unsubscribe } from './unsubscribe';

export interface UrlOpener {
  /** Resolves false for a declared scheme with no app. Rejects for an undeclared scheme. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects on any failure. Stays pending while iOS asks the user to confirm. */
  openUrl(url: string): Promise<void>;
}

/** Deep links, the App Intent and the quick action. Each link is delivered exactly once. */
export interface LinkSource {
  /** The link that launched the app. Call it once per JavaScript runtime. */
  getInitialUrl(): Promise<string | null>;
  /** Later links. Events are not buffered. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
