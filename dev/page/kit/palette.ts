import palette from '@hitherly/mobile/constants/palette.json';
import './kit.css';

/** Makes each colour role of the app's palette a CSS variable that follows the system's light or dark. */
export function applyPalette(): void {
  for (const role of Object.keys(palette.light) as (keyof typeof palette.light)[]) {
    document.documentElement.style.setProperty(
      `--${role}`,
      `light-dark(${palette.light[role]}, ${palette.dark[role]})`,
    );
  }
}
