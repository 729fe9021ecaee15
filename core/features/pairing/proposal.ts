import { bluetoothTransport } from '../../links/bluetooth';
import type { Transport } from '../../links/transport';
import { wifiTransport } from '../../links/wifi';
import type { Platform } from '../../platform';
import { Sealer } from '../../protocol/envelope';
import { bluetoothServiceOf, deriveSharedKey } from '../../protocol/keys';
import type { PairingCode } from '../../protocol/pairingCode';
import { PairingLine } from './pairingLine';
import type { Pairing } from './pairingStore';

/** A new identity for the phone, and the key that it would share with this Mac. Null if the code gives none. */
export function propose({ crypto, clock }: Platform, code: PairingCode, id: string): Pairing | null {
  const { privateKey, publicKey } = crypto.x25519KeyPair();
  const phone = { from: `phone-${crypto.toText(crypto.random(8), 'hex')}`, pub: crypto.toText(publicKey, 'base64') };
  const sharedKey = deriveSharedKey(crypto, privateKey, crypto.toBytes(code.pub, 'base64'), [phone.from, code.id]);
  if (!sharedKey) return null;
  const peer = { peerId: code.id, peerName: code.name, peerPublicKey: code.pub, lanAddress: code.lan || null };
  return { id, state: 'pending', pairedAt: clock.now(), phone, sharedKey, ...peer };
}

/** Over Wi-Fi, or else Bluetooth. */
export function openLine(platform: Platform, { lanAddress, peerPublicKey, sharedKey, phone }: Pairing): PairingLine {
  const { crypto, network, lan, ble } = platform;
  const service = bluetoothServiceOf(crypto, crypto.toBytes(peerPublicKey, 'base64'));
  const transports = (): Transport[] => [
    ...(lanAddress && network.getState().localId !== null ? [wifiTransport(lan, lanAddress)] : []),
    ...(ble.radio.getState() === 'ready' ? [bluetoothTransport(ble, crypto, service)] : []),
  ];
  return new PairingLine(platform, transports, new Sealer(crypto, sharedKey), phone);
}
