import { createStore } from 'zustand/vanilla';
import type { MirroringApi } from '../../api';
import type { FeatureContext } from '../context';

const KEY = 'mirrored-apps';

type Labels = Readonly<Record<string, string>>;

interface Stored {
  labels: Labels;
  widenedAt: number;
}

export interface Choices extends Pick<MirroringApi, 'enabledApps' | 'setAppEnabled'> {
  /** The last time that the user let more through. What was in the shade before that is not sent after the fact. */
  widenedAt(): number;
  noteWidened(): void;
}

/** Which apps are mirrored. As with the settings, a change takes effect before it is stored. */
export async function openChoices({ platform, records }: FeatureContext): Promise<Choices> {
  const atStart = await records.read<Stored>(KEY);
  const enabledApps = createStore<Labels>(() => atStart?.labels ?? {});
  let widenedAt = atStart?.widenedAt ?? 0;

  const snapshot = (): Stored => ({ labels: enabledApps.getState(), widenedAt });

  return {
    enabledApps,
    widenedAt: () => widenedAt,
    noteWidened() {
      widenedAt = platform.clock.now();
      void records.keep(KEY, snapshot());
    },
    async setAppEnabled({ packageName, label }, enabled) {
      if (packageName === platform.packageName) return;
      const { [packageName]: previous, ...others } = enabledApps.getState();
      if (enabled) widenedAt = platform.clock.now();
      enabledApps.setState(enabled ? { ...others, [packageName]: label } : others, true);
      await records.writeOrKeep(KEY, snapshot);
    },
  };
}
