import type { ConnectionState } from '../../api';
import type { Transfer } from '../../delivery/transfer';
import type { Notice, Watchable } from '../../platform';
import type { FeatureContext } from '../context';

/** Android drops an app's notices past about fifty, so a batch of files reuses a few. */
const FILE_NOTICES = 10;

const ROUTE_LINES = {
  wifi: 'Over Wi-Fi',
  bluetooth: 'Over Bluetooth',
  cloud: 'Through the cloud',
  offline: 'What you send will wait until it is back.',
};

/** The persistent notice, which says "Connected" only while that is true. */
export function startServiceNotice(
  { platform, pairing }: FeatureContext,
  connection: Watchable<ConnectionState>,
): void {
  let shown: string | undefined;
  function update(): void {
    const state = pairing.getState();
    const { current } = connection.getState();
    const wanted = state.step === 'paired' ? `${current} ${state.macName}` : '';
    if (wanted === shown) return;
    shown = wanted;
    if (state.step !== 'paired') return platform.presence.standDown();
    const title = `${current === 'offline' ? 'Looking for' : 'Connected to'} ${state.macName}`;
    platform.presence.stayRunning(title, ROUTE_LINES[current]);
  }
  pairing.subscribe(update);
  connection.subscribe(update);
  update();
}

/** A notice for each received file, and for a failure that no screen was there to show. */
export function startTransferNotices({ platform, queue }: FeatureContext): void {
  let received = 0;

  function noticeFor({
    kind,
    direction,
    state,
    fileName,
    localUri,
    mimeType = '',
    error = '',
  }: Transfer): Notice | null {
    if (state === 'done' && localUri && fileName) {
      const tag = `received-${received++ % FILE_NOTICES}`;
      return { tag, title: fileName, text: 'From your Mac, saved in Downloads', file: { uri: localUri, mimeType } };
    }
    if (state !== 'failed' || platform.inFront.getState() || (kind !== 'clipboard' && kind !== 'file')) return null;
    const title = `${fileName ?? 'The clipboard'} was not ${direction === 'out' ? 'sent' : 'received'}`;
    return { tag: `failed-${kind}`, title, text: error };
  }

  queue.finished.listen(({ transfer }) => {
    const notice = noticeFor(transfer);
    if (notice) platform.presence.post(notice);
  });
}
