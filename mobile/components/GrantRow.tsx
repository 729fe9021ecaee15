import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAskFor } from '@/hooks/useAskFor';
import { useShell } from '@/hooks/useShell';
import { type IconName, Row } from './ui';

export const SETUP_GRANTS = ['notifications', 'battery', 'tile'] as const;
type SetupGrant = (typeof SETUP_GRANTS)[number];

const WORDS: Record<SetupGrant, { icon: IconName; ask: string; done: string; why: string }> = {
  notifications: {
    icon: 'notifications-none',
    ask: 'Allow notifications',
    done: 'Notifications are allowed',
    why: 'Hear of new files and failed sends',
  },
  battery: {
    icon: 'battery-saver',
    ask: 'Allow background battery use',
    done: 'Background use is allowed',
    why: 'Keep receiving with the screen off',
  },
  tile: {
    icon: 'dashboard-customize',
    ask: 'Add the Quick Settings tile',
    done: 'Quick Settings tile is added',
    why: 'Send from any app with one tap',
  },
};

/** Explains one thing that only the user can allow, and asks for it while it is missing. */
export function GrantRow({ grant }: { grant: SetupGrant }): ReactElement {
  const granted = useStore(useShell().grants, (grants) => grants[grant] === 'granted');
  const askFor = useAskFor();
  const { icon, ask, done, why } = WORDS[grant];

  return granted ? (
    <Row icon={icon} title={done} />
  ) : (
    <Row icon={icon} title={ask} detail={why} onPress={() => askFor(grant)} />
  );
}
