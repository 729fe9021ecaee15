import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAttempt } from '@/hooks/useAttempt';
import { useCurrentLink } from '@/hooks/useCurrentLink';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';
import { type SendOutcome, sendOutcome } from './sendOutcome';

const RESULT_SHOWN_MS = 3000;

export function useSendClipboard(): { outcome: SendOutcome; send(): Promise<void> } {
  const hitherly = useHitherly();
  const { history } = hitherly;
  const shell = useShell();
  const attempt = useAttempt();
  const { online } = useCurrentLink();
  const [ids, setIds] = useState<readonly string[] | 'storing'>([]);

  const outcome = useStore(history.revision, () =>
    ids === 'storing'
      ? 'sending'
      : sendOutcome(
          ids.flatMap((id) => history.find(id) ?? []),
          online,
        ),
  );

  useEffect(() => {
    if (outcome !== 'sent' && outcome !== 'failed') return;
    shell.vibrate(outcome === 'sent' ? 'success' : 'error');
    const timer = setTimeout(() => setIds([]), RESULT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome, ids, shell]);

  async function send(): Promise<void> {
    if (ids === 'storing') return;
    setIds('storing');
    if (await attempt(hitherly.sendClipboard().then((transfers) => setIds(transfers.map(({ id }) => id))))) return;
    setIds([]);
    shell.vibrate('error');
  }

  return { outcome, send };
}
