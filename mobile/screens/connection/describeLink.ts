import type { DownReason, LinkStatus, Route } from '@hitherly/core';

/** Each is also the label of its button. */
export type Remedy =
  'Open Wi-Fi settings' | 'Open Bluetooth settings' | 'Allow Nearby devices' | 'Turn on cloud sync' | 'Try again';

export interface LinkWords {
  state: string;
  why: string;
  remedy?: Remedy;
}

const PURPOSES: Record<Route, string> = {
  wifi: 'The fastest route, on the same network.',
  bluetooth: 'Works in the same room, with no network.',
  cloud: 'Works anywhere, through the encrypted relay.',
};

export function describeLink(route: Route, status: LinkStatus, lanAddress: string | null): LinkWords {
  if (status.state === 'up') return { state: 'Connected', why: PURPOSES[route] };
  if (status.state === 'connecting') return { state: 'Connecting…', why: PURPOSES[route] };
  return describeFault(route, status.reason, lanAddress ?? 'the Mac’s address');
}

function describeFault(route: Route, reason: DownReason, address: string): LinkWords {
  switch (reason) {
    case 'no_network':
      return route === 'cloud'
        ? { state: 'No internet', why: 'This phone is not online.', remedy: 'Open Wi-Fi settings' }
        : {
            state: 'No network',
            why: 'Join the Mac’s Wi-Fi, or connect the Mac to this phone’s hotspot.',
            remedy: 'Open Wi-Fi settings',
          };
    case 'not_local':
      return {
        state: 'Not local',
        why: `Did not try ${address}, which is outside any local network. Put both on the same Wi-Fi.`,
        remedy: 'Open Wi-Fi settings',
      };
    case 'radio_off':
      return { state: 'Off', why: 'Bluetooth is turned off on this phone.', remedy: 'Open Bluetooth settings' };
    case 'radio_denied':
      return {
        state: 'Not allowed',
        why: 'Hitherly needs the Nearby devices permission to find your Mac.',
        remedy: 'Allow Nearby devices',
      };
    case 'unsteady':
      return {
        state: 'Unsteady',
        why: 'It kept dropping, so it is resting. Move closer to the Mac.',
        remedy: 'Try again',
      };
    case 'cloud_off':
      return { state: 'Off', why: 'Cloud sync reaches your Mac when you are apart.', remedy: 'Turn on cloud sync' };
    case 'not_needed':
      return { state: 'Standing by', why: 'It is used only when Wi-Fi and Bluetooth cannot reach the Mac.' };
    case 'unreachable': {
      const why = {
        wifi: `Tried ${address}. The Mac may be asleep or on another network, or hidden by a VPN or guest Wi-Fi.`,
        bluetooth: 'Looked for the Mac nearby. It may be asleep, out of range, or have Bluetooth off.',
        cloud: 'The server could not be reached.',
      };
      return { state: 'Not reachable', why: why[route], remedy: 'Try again' };
    }
    case 'no_answer': {
      const why = {
        wifi: `Something at ${address} took the connection, but did not answer as your Mac.`,
        bluetooth: 'Found the Mac nearby, but it did not answer.',
        cloud: 'Reached the server, but the Mac is not there. It must be awake and signed in with the same email.',
      };
      return { state: 'No answer', why: why[route], remedy: 'Try again' };
    }
    case 'quiet':
      return { state: 'Gone quiet', why: 'The Mac stopped answering. It may have gone to sleep.', remedy: 'Try again' };
  }
}
