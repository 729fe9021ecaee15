import type { Transfer } from '@hitherly/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';

/** Storing hundreds of files takes seconds. Handed over this many at a time, the first rows show at once. */
const SCREENFUL = 10;

interface FileBatch {
  /** The files stored on this visit, as they stand now. The latest pick comes first. */
  transfers: readonly Transfer[];
  /** How many more were picked, and are yet to be stored. */
  toCome: number;
  /** The picker is open, or what was picked is being stored. */
  busy: boolean;
  pickMore(): void;
}

/** Opens the picker at once, and sends all that is chosen even if the user then leaves. */
export function useFileBatch(): FileBatch {
  const hitherly = useHitherly();
  const shell = useShell();
  const attempt = useAttempt();
  const [added, setAdded] = useState<readonly Transfer[]>([]);
  const [toCome, setToCome] = useState(0);
  const [busy, setBusy] = useState(true);

  useEffect(() => {
    async function pickAndSend(): Promise<void> {
      const files = await shell.pickFiles();
      for (let from = 0; from < files.length; from += SCREENFUL) {
        const stored = await hitherly.sendFiles(files.slice(from, from + SCREENFUL));
        setAdded((all) => [...all.slice(0, from), ...stored, ...all.slice(from)]);
        setToCome(files.length - from - stored.length);
      }
    }
    if (!busy) return;
    void attempt(pickAndSend()).then(() => {
      setToCome(0);
      setBusy(false);
    });
  }, [busy, attempt, hitherly, shell]);

  const transfers = useStore(
    hitherly.history.revision,
    useShallow(() => added.map((transfer) => hitherly.history.find(transfer.id) ?? transfer)),
  );

  return { transfers, toCome, busy, pickMore: () => setBusy(true) };
}
