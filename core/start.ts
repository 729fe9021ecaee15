import type { Hitherly } from './api';
import { openDelivery } from './delivery/delivery';
import { Records } from './delivery/records';
import { openAccount } from './features/account';
import { startAutoCopy } from './features/autoCopy';
import { startInbox } from './features/background/inbox';
import { startServiceNotice, startTransferNotices } from './features/background/notices';
import { startWakeLock } from './features/background/wakeLock';
import { startClipboard } from './features/clipboard';
import { startConnection } from './features/connection';
import type { FeatureContext } from './features/context';
import { startMirroring } from './features/mirroring';
import { startPairing } from './features/pairing';
import { openSettings } from './features/settings';
import type { Platform } from './platform';
import { PHONE_PREFIX } from './protocol/ids';

/** Opens what is stored and starts every feature. It runs for the life of the process, with or without a screen. */
export async function startHitherly(platform: Platform): Promise<Hitherly> {
  const records = await Records.open(platform);
  const settings = await openSettings(records);
  const [delivery, account] = await Promise.all([
    openDelivery(platform, records, PHONE_PREFIX, settings.state.getState),
    openAccount(platform, settings),
  ]);
  const pairing = await startPairing(platform, delivery);
  const context: FeatureContext = { ...delivery, platform, settings, pairing: pairing.state };

  const clipboard = await startClipboard(context);
  const mirroring = await startMirroring(context);
  const autoCopy = startAutoCopy(context, clipboard.sendAutomatically, clipboard.onWriting);
  startWakeLock(context);
  startTransferNotices(context);

  // Links open only now that every type of message has its handler.
  const connection = startConnection(context, pairing, account);
  startServiceNotice(context, connection.state);
  startInbox(context, clipboard);

  return {
    pairing,
    connection,
    settings,
    autoCopy,
    mirroring,
    account,
    history: delivery.history,
    sendClipboard: async () => clipboard.send(await platform.clipboard.read()),
    sendFiles: (files) => delivery.fileSender.send(files),
  };
}
