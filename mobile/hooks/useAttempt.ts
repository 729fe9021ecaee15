import { messageOf } from '@hitherly/core';
import { useCallback } from 'react';
import { useSnackbar } from '@/components/ui';

/** Waits for what the user asked for and says why if it fails. Resolves to whether it worked. */
export function useAttempt(): (work: Promise<unknown>, success?: string) => Promise<boolean> {
  const say = useSnackbar();

  return useCallback(
    async (work, success) => {
      try {
        await work;
        if (success) say({ text: success });
        return true;
      } catch (error) {
        say({ text: messageOf(error) });
        return false;
      }
    },
    [say],
  );
}
