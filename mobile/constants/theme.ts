import type palette from './palette.json';

export type Palette = typeof palette.light;
export type ColorRole = keyof Palette;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  lead: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 22, lineHeight: 28 },
  headline: { fontSize: 26, lineHeight: 32 },
  display: { fontSize: 32, lineHeight: 38 },
} as const;

/** Each fill with the ink that is legible on it. */
export const TONES = {
  strong: { fill: 'primary', ink: 'onPrimary' },
  soft: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  plain: { fill: 'surfaceContainerHighest', ink: 'onSurfaceVariant' },
  accent: { fill: 'tertiaryContainer', ink: 'onTertiaryContainer' },
  warning: { fill: 'warningContainer', ink: 'onWarningContainer' },
  error: { fill: 'errorContainer', ink: 'onErrorContainer' },
} as const satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tone = keyof typeof TONES;

export const RADIUS = { field: 12, group: 16, tile: 20, button: 26, dialog: 28 } as const;
export const SPACE = { tiles: 8, gutter: 16, wideGutter: 22, groups: 24 } as const;
export const WIDTH = { task: 450, list: 640 } as const;
export const TOUCH_TARGET = 48;
