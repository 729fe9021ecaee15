import type { Transfer } from '@hitherly/core';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';

interface FileBatch {
  /** The files chosen on this visit, as they stand now. */
  transfers: readonly Transfer[];
  /** The picker is open, or what was picked is being stored. */
  busy: boolean;
  pickMore(): void;
}

/** Opens the picker at once, and sends what is chosen. */
export function useFileBatch(): FileBatch {
  const hitherly = useHitherly();
  const shell = useShell();
  const attempt = useAttempt();
  const [added, setAdded] = useState<readonly Transfer[]>([]);
  const [busy, setBusy] = useState(true);

  useEffect(() => {
    if (!busy) return;
    const adding = shell
      .pickFiles()
      .then((files) => (files.length > 0 ? hitherly.sendFiles(files) : []))
      .then((more) => setAdded((earlier) => [...more, ...earlier]));
    void attempt(adding).then(() => setBusy(false));
  }, [busy, attempt, hitherly, shell]);

  const transfers = useStore(
    hitherly.history.revision,
    useShallow(() => added.map((transfer) => hitherly.history.find(transfer.id) ?? transfer)),
  );

  return { transfers, busy, pickMore: useCallback(() => setBusy(true), []) };
}
