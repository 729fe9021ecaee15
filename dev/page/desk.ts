import { create } from 'zustand';
import type { DeskState, MacCommand } from '../launcher/contract';

interface Desk {
  /** Null until the launcher has been heard from. */
  state: DeskState | null;
  launcherStopped: boolean;
  /** Why the Mac refused the last thing that it was asked. */
  refusal: string | null;
}

export const useDesk = create<Desk>(() => ({ state: null, launcherStopped: false, refusal: null }));

export function watchDesk(): void {
  const events = new EventSource('/desk/events');
  events.onerror = () => useDesk.setState({ launcherStopped: true });
  events.onmessage = ({ data }: MessageEvent<string>) => {
    const state = JSON.parse(data) as DeskState;
    const known = useDesk.getState();
    // A launcher that has started again has a new Mac process, at other addresses.
    if (known.state && (known.launcherStopped || known.state.build !== state.build)) location.reload();
    else useDesk.setState({ state, launcherStopped: false });
  };
}

async function post(path: string, request: RequestInit): Promise<boolean> {
  const response = await fetch(`/desk/${path}`, { method: 'POST', ...request }).catch(() => null);
  const failure = response?.status === 400 ? await response.text() : 'The Mac could not do that. See the terminal.';
  useDesk.setState({ refusal: response?.ok ? null : failure });
  return response?.ok ?? false;
}

/** Tells whether the Mac did it. If not, `refusal` says why. */
export const tellMac = (command: MacCommand): Promise<boolean> =>
  post('commands', { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(command) });

export async function dropOnMac(files: readonly File[]): Promise<void> {
  for (const file of files)
    await post(`files?${new URLSearchParams({ name: file.name, type: file.type })}`, { body: file });
}
