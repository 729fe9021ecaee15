import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

/** The roles that native dialogs, switches, cursors and selection handles draw with. */
const ROLES = [
  'primary',
  'onPrimary',
  'primaryContainer',
  'onPrimaryContainer',
  'secondary',
  'onSecondary',
  'secondaryContainer',
  'onSecondaryContainer',
  'error',
  'onError',
  'surface',
  'onSurface',
  'onSurfaceVariant',
  'surfaceContainer',
  'surfaceContainerHigh',
  'outline',
  'outlineVariant',
] as const;

type Role = (typeof ROLES)[number];
type Scheme = Record<Role, string>;

const THEME_ITEMS: [attribute: string, role: Role][] = [
  ...ROLES.map((role): [string, Role] => [`color${role.charAt(0).toUpperCase()}${role.slice(1)}`, role]),
  ['colorAccent', 'primary'],
  ['android:colorBackground', 'surface'],
  ['android:windowBackground', 'surface'],
];

const writeColors =
  (scheme: Scheme): Mod<AndroidConfig.Resources.ResourceXML> =>
  (mod) => {
    for (const role of ROLES) {
      AndroidConfig.Colors.assignColorValue(mod.modResults, { name: `palette_${role}`, value: scheme[role] });
    }
    return mod;
  };

const writeTheme: Mod<AndroidConfig.Resources.ResourceXML> = (mod) => {
  const parent = AndroidConfig.Styles.getAppThemeGroup();
  const theme = AndroidConfig.Styles.getStyleParent(mod.modResults, parent);
  if (!theme) throw new Error('styles.xml has no AppTheme to give the palette to.');
  theme.$.parent = 'Theme.Material3.DayNight.NoActionBar';
  for (const [name, role] of THEME_ITEMS) {
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent,
      name,
      value: `@color/palette_${role}`,
    });
  }
  return mod;
};

/** Gives the native theme the same colours as the screens. */
const withPalette: ConfigPlugin<{ light: Scheme; dark: Scheme }> = (config, { light, dark }) =>
  withAndroidStyles(
    withAndroidColorsNight(withAndroidColors(config, writeColors(light)), writeColors(dark)),
    writeTheme,
  );

export default withPalette;
