import type { Transfer } from '@hitherly/core';
import { useCallback, useState } from 'react';
import { useSnackbar } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';

export interface UndoableDelete {
  hidden: readonly Transfer[];
  remove(transfer: Transfer): void;
}

/** Hides an entry at once, and deletes it when the offer of Undo has passed. */
export function useUndoableDelete(): UndoableDelete {
  const { history } = useHitherly();
  const say = useSnackbar();
  const attempt = useAttempt();
  const [hidden, setHidden] = useState<readonly Transfer[]>([]);

  const remove = useCallback(
    (transfer: Transfer): void => {
      const undo = (): void => setHidden((all) => all.filter((other) => other !== transfer));
      const commit = async (): Promise<void> => {
        if (!(await attempt(history.remove(transfer.id)))) undo();
      };
      setHidden((all) => [...all, transfer]);
      say({
        text: transfer.localUri ? 'Entry deleted. The file stays in Downloads.' : 'Entry deleted',
        undoable: { undo, commit },
      });
    },
    [attempt, history, say],
  );

  return { hidden, remove };
}
