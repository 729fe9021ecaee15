import type { PickedFile, Watchable } from '@hitherly/core';
import type { ComponentType } from 'react';

/** `battery` is the exemption from battery optimisation, and `tile` is the tile's place in Quick Settings. */
export type Grant = 'camera' | 'nearby' | 'notifications' | 'battery' | 'tile';

/** `blocked` can no longer be asked for in the app: the user has to do it in the system's own screens. */
export type GrantState = 'granted' | 'askable' | 'blocked';

export type SystemScreen = 'app' | 'accessibility' | 'notificationAccess' | 'bluetooth' | 'wifi';

export interface ScannerProps {
  /** May fire many times a second while a code is in view. */
  onCode(text: string): void;
  onFailure(): void;
}

/** What the screens need from the device, beside the core. An entry point builds one and hands it to `<App>`. */
export interface Shell {
  version: string;
  /** The camera's picture, filling its parent. Shown only once `camera` is granted. */
  Scanner: ComponentType<ScannerProps>;
  /** Kept current, also after a trip to the system's settings. */
  grants: Watchable<Readonly<Record<Grant, GrantState>>>;
  /** Shows the system's prompt, and tells whether it was granted. */
  ask(grant: Grant): Promise<boolean>;
  openSystemScreen(screen: SystemScreen): void;
  /** Empty when the user backs out. */
  pickFiles(): Promise<PickedFile[]>;
  /** Returns false when the file is no longer there. */
  openFile(uri: string, mimeType: string): Promise<boolean>;
  copyText(text: string): Promise<void>;
  vibrate(outcome: 'success' | 'error'): void;
  hideSplash(): void;
}
