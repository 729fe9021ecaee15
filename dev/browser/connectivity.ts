import type { BleLink, Lan, Platform, RadioState, Server, Socket, SocketEvents, Watchable } from '@hitherly/core';
import { connectServer } from '@hitherly/core/adapters/server';
import { createSimulatedRadio } from '../device/radio';
import type { Advert, Wiring } from '../launcher/contract';
import { select, type SystemSettings } from './system';

type Events = SocketEvents<'unreachable'>;

/** The Mac stand-in is the only peer, so this phone's local network ends at loopback. */
const LOCAL_ADDRESS = /^127(\.\d{1,3}){3}:\d+$/;

function openWebSocket(url: string, events: Events): Socket {
  const socket = new WebSocket(url);
  socket.binaryType = 'arraybuffer';
  socket.onopen = () => events.onOpen();
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) =>
    events.onFrame(typeof data === 'string' ? data : new Uint8Array(data));
  socket.onclose = () => events.onClose('unreachable');
  return {
    send: (frame) => socket.send(frame as string | Uint8Array<ArrayBuffer>),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}

function refuse<Cause extends string>(events: SocketEvents<Cause>, cause: Cause): Socket {
  const timer = setTimeout(() => events.onClose(cause));
  return { send() {}, close: () => clearTimeout(timer) };
}

/** A socket that opens only while a switch is on, and dies when it goes off. */
function whileOn<Own extends Events>(power: Watchable<boolean>, events: Own, open: (events: Own) => Socket): Socket {
  if (!power.getState()) return refuse(events, 'unreachable');
  const close = (): void => {
    stopWatching();
    socket.close();
  };
  const onClose: Events['onClose'] = (cause) => {
    close();
    events.onClose(cause);
  };
  const socket = open({ ...events, onClose });
  const stopWatching = power.subscribe(() => onClose('unreachable'));
  return { send: socket.send, close };
}

const createLan = (wifi: Watchable<boolean>): Lan => ({
  dial: (address, events) =>
    LOCAL_ADDRESS.test(address)
      ? whileOn(wifi, events, (own) => openWebSocket(`ws://${address}/`, own))
      : refuse(events, 'not_local'),
  discover(_serviceType, onFound) {
    const search = new AbortController();
    fetch('/desk/advert', { signal: search.signal })
      .then((response) => response.json() as Promise<Advert | null>)
      .then(
        (advert) => advert && wifi.getState() && onFound(advert.id, advert.address),
        // The search was stopped, or the launcher was: nothing is found.
        () => {},
      );
    return () => search.abort();
  },
});

function createRadio(url: string, state: Watchable<RadioState>): BleLink {
  const radio = createSimulatedRadio((events) => whileOn(ready, events, (own) => openWebSocket(url, own)));
  const ready: Watchable<boolean> = select(radio.radio, (value) => value === 'ready');
  radio.setRadio(state.getState());
  state.subscribe(radio.setRadio);
  return radio;
}

const overInternet = (server: Server, internet: Watchable<boolean>): Server => ({
  call: (call, signal) => (internet.getState() ? server.call(call, signal) : Promise.reject(new Error('No internet'))),
  joinRelay: (auth, events) => whileOn(internet, events, (own) => server.joinRelay(auth, own)),
});

function radioState({ bluetooth, grants }: SystemSettings): RadioState {
  if (grants.nearby !== 'granted') return 'denied';
  return bluetooth ? 'ready' : 'off';
}

/** The three links over real sockets, each behind its switch. */
export function createConnectivity(
  settings: Watchable<SystemSettings>,
  { bluetoothUrl, serverPath }: Wiring,
): Pick<Platform, 'network' | 'lan' | 'ble' | 'server'> {
  // These hear of a change before `network` does, so that the dial that it prompts finds the switch already on.
  const wifi = select(settings, (now) => now.wifi);
  const internet = select(settings, (now) => now.internet);
  return {
    network: select(settings, (now) => ({ localId: now.wifi ? 'desk' : null, internet: now.internet })),
    lan: createLan(wifi),
    ble: createRadio(bluetoothUrl, select(settings, radioState)),
    server: serverPath === null ? null : overInternet(connectServer(location.origin + serverPath), internet),
  };
}
