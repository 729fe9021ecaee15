import { messageOf, Refusal } from '@hitherly/core';
import { useRef, useState } from 'react';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';

interface Scanned {
  code: string;
  macName: string;
}

/** What Pair shows while the core has no handshake to report. */
type Stage =
  | { name: 'scanning'; problem?: string }
  | { name: 'askingNearby'; scanned: Scanned }
  | { name: 'connecting'; scanned: Scanned }
  | { name: 'unreachable'; scanned: Scanned }
  | { name: 'mismatched' };

interface PairFlow {
  stage: Stage;
  onCode(code: string): void;
  connect(scanned: Scanned): Promise<void>;
  confirm(): Promise<void>;
  rejectCheckCode(): Promise<void>;
  scanAgain(): void;
}

export function usePairFlow(): PairFlow {
  const { pairing } = useHitherly();
  const shell = useShell();
  const [stage, setStage] = useState<Stage>({ name: 'scanning' });
  // The camera reports a code many times a second, and can do so again before the next render.
  const camera = useRef<{ taken: boolean; lastCode?: string }>({ taken: false });

  function refuse(error: unknown): void {
    camera.current.taken = false;
    shell.vibrate('error');
    setStage({ name: 'scanning', problem: messageOf(error) });
  }

  async function connect(scanned: Scanned): Promise<void> {
    setStage({ name: 'connecting', scanned });
    try {
      await pairing.scan(scanned.code);
      // Should the handshake end by itself from here on, the camera is what is left.
      scanAgain();
    } catch (error) {
      if (error instanceof Refusal && error.code === 'mac_unreachable') setStage({ name: 'unreachable', scanned });
      else refuse(error);
    }
  }

  function onCode(code: string): void {
    if (camera.current.taken || camera.current.lastCode === code) return;
    camera.current = { taken: true, lastCode: code };
    try {
      const scanned = { code, macName: pairing.preview(code) };
      shell.vibrate('success');
      if (shell.grants.getState().nearby === 'askable') setStage({ name: 'askingNearby', scanned });
      else void connect(scanned);
    } catch (error) {
      refuse(error);
    }
  }

  function scanAgain(): void {
    camera.current = { taken: false };
    setStage({ name: 'scanning' });
  }

  function rejectCheckCode(): Promise<void> {
    setStage({ name: 'mismatched' });
    return pairing.cancel().catch(refuse);
  }

  return { stage, onCode, connect, confirm: () => pairing.confirm().catch(refuse), rejectCheckCode, scanAgain };
}
