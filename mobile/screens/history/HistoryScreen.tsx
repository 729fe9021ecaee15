import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { Button, Chips, Screen, useDialog } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { FILTER_NAMES, type FilterName, FILTERS } from './filters';
import { HistoryList } from './HistoryList';
import { useUndoableDelete } from './useUndoableDelete';

export function HistoryScreen(): ReactElement {
  const { history } = useHitherly();
  const showDialog = useDialog();
  const attempt = useAttempt();
  const deletion = useUndoableDelete();
  const [filter, setFilter] = useState<FilterName>('All');
  const hasEntries = useStore(history.recent, (recent) => recent.length > 0);

  const confirmClear = (): void =>
    showDialog({
      title: 'Clear all history?',
      body: 'Received files stay in Downloads, and anything still on its way stays in the list.',
      confirm: { label: 'Clear all', destructive: true, onPress: () => attempt(history.clear(), 'History cleared') },
    });

  return (
    <Screen title="History" action={hasEntries && <Button kind="text" label="Clear all" onPress={confirmClear} />}>
      <Chips label="Show" options={FILTER_NAMES} chosen={filter} onChoose={setFilter} />
      <HistoryList key={filter} filter={FILTERS[filter]} {...deletion} />
    </Screen>
  );
}
