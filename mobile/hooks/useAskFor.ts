import { useDialog } from '@/components/ui';
import type { Grant } from '@/shell';
import { useAttempt } from './useAttempt';
import { useShell } from './useShell';

/** Asks with the system's prompt while it can, and otherwise leads to where the user can do it themselves. */
export function useAskFor(): (grant: Grant) => void {
  const shell = useShell();
  const attempt = useAttempt();
  const showDialog = useDialog();

  return (grant) => {
    if (shell.grants.getState()[grant] === 'askable') void attempt(shell.ask(grant));
    else if (grant !== 'tile') shell.openSystemScreen('app');
    else {
      showDialog({
        title: 'Add the tile',
        body: 'Swipe down twice from the top of the screen, tap the pencil, and drag Send clipboard in among your tiles.',
      });
    }
  };
}
