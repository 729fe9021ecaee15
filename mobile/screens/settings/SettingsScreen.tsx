import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DeleteAccountRow } from '@/components/DeleteAccountRow';
import { Group, ListPage, Row, Screen } from '@/components/ui';
import { useConfirmUnpair } from '@/hooks/useConfirmUnpair';
import { useHitherly } from '@/hooks/useHitherly';
import { CloudGroup } from './CloudGroup';
import { ClipboardGroup, ConnectionGroup, MacGroup, NotificationsGroup } from './LocalGroups';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const confirmUnpair = useConfirmUnpair();
  const hasCloud = useStore(useHitherly().account.state, ({ step }) => step !== 'unavailable');

  return (
    <Screen title="Settings">
      <ListPage>
        <ClipboardGroup />
        <NotificationsGroup />
        <ConnectionGroup />
        {hasCloud && <CloudGroup />}
        <MacGroup />
        <Group title="About">
          <Row
            icon="info-outline"
            title="About Hitherly"
            detail="Version and privacy"
            onPress={() => navigation.navigate('About')}
          />
        </Group>
        <Group>
          <Row destructive icon="link-off" title="Unpair" onPress={confirmUnpair} />
          {hasCloud && <DeleteAccountRow />}
        </Group>
      </ListPage>
    </Screen>
  );
}
