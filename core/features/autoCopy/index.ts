import type { AutoCopyApi } from '../../api';
import type { ClipContent, Stop } from '../../platform';
import { releaseFiles } from '../clipboard';
import type { FeatureContext } from '../context';
import { followConsent } from './consent';
import { createDetector } from './detector';

export function startAutoCopy(
  context: FeatureContext,
  send: (content: ClipContent) => Promise<void>,
  onClipWritten: (listener: () => void) => Stop,
): AutoCopyApi {
  const { platform, pairing } = context;
  const { copyWatcher, clipboard, clock, log } = platform;
  const autoCopy = followConsent(context);
  const isWanted = (): boolean => autoCopy.state.getState() === 'on' && pairing.getState().step === 'paired';

  async function sendFreshClip(maxAgeMs: number): Promise<boolean> {
    const content = await clipboard.readFresh(clock.now() - maxAgeMs);
    const found = content.kind === 'files' || (content.kind === 'text' && !content.sensitive);
    if (found && isWanted()) await send(content);
    else releaseFiles(context, content);
    return found;
  }

  const detector = createDetector({
    clock,
    ownPackage: platform.packageName,
    traits: () => copyWatcher.traits(),
    read: (maxAgeMs) =>
      sendFreshClip(maxAgeMs).catch(() => {
        log('could not send a copy');
        return false;
      }),
  });

  let stopListening: Stop | null = null;
  function listenWhileWanted(): void {
    if (isWanted()) {
      stopListening ??= copyWatcher.onSignal(detector.observe);
    } else {
      stopListening?.();
      stopListening = null;
      detector.stop();
    }
  }

  onClipWritten(detector.noteOwnWrite);
  autoCopy.state.subscribe(listenWhileWanted);
  pairing.subscribe(listenWhileWanted);
  listenWhileWanted();
  return autoCopy;
}
