import { useDialog } from '@/components/ui';
import { useAttempt } from './useAttempt';
import { useHitherly, useMacName } from './useHitherly';

export function useConfirmUnpair(): () => void {
  const { pairing } = useHitherly();
  const macName = useMacName();
  const showDialog = useDialog();
  const attempt = useAttempt();

  return () =>
    showDialog({
      title: 'Unpair this Mac?',
      body: `This erases the keys for ${macName} and anything still waiting to be sent. To sync again you will scan a new code.`,
      confirm: { label: 'Unpair', destructive: true, onPress: () => attempt(pairing.unpair()) },
    });
}
