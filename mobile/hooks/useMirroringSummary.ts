import { useStore } from 'zustand';
import { counted } from '@/components/words';
import { useHitherly } from './useHitherly';

/** Says whether anything is really being mirrored, which takes the switch, the access and at least one app. */
export function useMirroringSummary(): string {
  const { mirroring, settings } = useHitherly();
  const on = useStore(settings.state, ({ mirroringEnabled }) => mirroringEnabled);
  const access = useStore(mirroring.access);
  const apps = useStore(mirroring.enabledApps, (enabled) => Object.keys(enabled).length);

  if (!on) return 'Off';
  if (!access) return 'Paused until you grant access';
  return apps === 0 ? 'No apps chosen yet' : `On for ${counted(apps, 'app')}`;
}
