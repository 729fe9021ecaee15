export const ROUTES = ['wifi', 'bluetooth', 'cloud'] as const;
export type Route = (typeof ROUTES)[number];

export const ROUTE_NAMES: Record<Route, string> = { wifi: 'Wi-Fi', bluetooth: 'Bluetooth', cloud: 'Cloud' };

export type DownReason =
  /** Wi-Fi: the phone is on no local network. Cloud: it has no internet. */
  | 'no_network'
  /** Wi-Fi: the Mac's address is not one of a local network. */
  | 'not_local'
  | 'radio_off'
  | 'radio_denied'
  /** It dropped several times in a row, and rests while another link carries on. */
  | 'unsteady'
  | 'cloud_off'
  /** Cloud: a local link is up. */
  | 'not_needed'
  /** Nothing took the connection: the Mac for a local link, the server for the cloud. */
  | 'unreachable'
  /** It connected, but the Mac did not answer. Locally that is a stranger, or a Mac that has forgotten this phone. */
  | 'no_answer'
  /** It was up, and has stopped answering. */
  | 'quiet';

export type LinkStatus =
  | { state: 'up' }
  /** The first try since the link last worked or since something changed. Later tries keep the reason on show. */
  | { state: 'connecting' }
  | { state: 'down'; reason: DownReason };
