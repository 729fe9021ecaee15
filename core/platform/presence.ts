export interface Notice {
  /** A notice replaces an earlier one with the same tag. */
  tag: string;
  title: string;
  text: string;
  /** What a tap opens. Without it, the app. */
  file?: { uri: string; mimeType: string };
}

/** How the app shows itself, and stays alive, with no screen in front. */
export interface Presence {
  /** Runs the foreground service with this persistent notice, now and after a boot, and makes the tile available. */
  stayRunning(title: string, text: string): void;
  /** Undoes `stayRunning`: there is no pairing. */
  standDown(): void;
  /** Holds or drops the partial wake lock. */
  keepAwake(awake: boolean): void;
  toast(text: string): void;
  post(notice: Notice): void;
}
