import type { Watchable } from '@hitherly/core';
import type { Grant, GrantState, SystemScreen } from '@hitherly/mobile/shell';
import { persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What Android remembers across a restart. */
export interface SystemSettings {
  wifi: boolean;
  bluetooth: boolean;
  internet: boolean;
  accessibility: boolean;
  notificationAccess: boolean;
  grants: Readonly<Record<Grant, GrantState>>;
  /** The permissions that were refused once. A second refusal blocks the prompt. */
  refused: readonly Grant[];
}

type OverApp = SystemScreen | 'settings' | 'launcher';

export interface Display {
  on: boolean;
  /** The screens that cover the app, the front one last. */
  stack: readonly OverApp[];
  shadeOpen: boolean;
  prompt: { grant: Grant; answer(allowed: boolean): void } | null;
}

/** The parts of Android that the app only asks about: its settings, and what its display shows. */
export interface System {
  settings: StoreApi<SystemSettings>;
  display: StoreApi<Display>;
  open(screen: OverApp): void;
  back(): void;
  setGrant(grant: Grant, state: GrantState): void;
  ask(grant: Grant): Promise<boolean>;
}

const FACTORY_SETTINGS: SystemSettings = {
  wifi: true,
  bluetooth: true,
  internet: true,
  accessibility: false,
  notificationAccess: false,
  grants: { camera: 'askable', nearby: 'askable', notifications: 'askable', battery: 'askable', tile: 'askable' },
  refused: [],
};

const NEVER_BLOCKED: readonly Grant[] = ['battery', 'tile'];

export function createSystem(): System {
  const settings = createStore(persist(() => FACTORY_SETTINGS, { name: 'system-settings' }));
  const display = createStore<Display>(() => ({ on: true, stack: [], shadeOpen: false, prompt: null }));

  const setGrant: System['setGrant'] = (grant, state) =>
    void settings.setState(({ grants }) => ({ grants: { ...grants, [grant]: state } }));

  return {
    settings,
    display,
    setGrant,
    open: (screen) =>
      display.setState(({ stack }) => ({
        on: true,
        shadeOpen: false,
        stack: [...stack.filter((other) => other !== screen), screen],
      })),
    back: () => display.setState(({ stack }) => ({ stack: stack.slice(0, -1) })),
    async ask(grant) {
      const { grants, refused } = settings.getState();
      if (grants[grant] !== 'askable') return grants[grant] === 'granted';

      const allowed = await new Promise<boolean>((answer) => display.setState({ prompt: { grant, answer } }));
      display.setState({ prompt: null });
      if (allowed) setGrant(grant, 'granted');
      else if (refused.includes(grant)) setGrant(grant, 'blocked');
      else if (!NEVER_BLOCKED.includes(grant)) settings.setState({ refused: [...refused, grant] });
      return allowed;
    },
  };
}

/** A view of a store that changes only when the chosen part does. */
export function select<State, Part>(source: Watchable<State>, pick: (state: State) => Part): Watchable<Part> {
  const part = createStore(() => pick(source.getState()));
  source.subscribe((state) => {
    if (!shallow(pick(state), part.getState())) part.setState(pick(state), true);
  });
  return part;
}
