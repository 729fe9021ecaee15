import { ROUTES } from '@hitherly/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Button, Group, Sheet } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirmUnpair } from '@/hooks/useConfirmUnpair';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';
import type { ScreenProps } from '@/navigation/routes';
import { LinkRow } from './LinkRow';

export function ConnectionSheet({ navigation }: ScreenProps): ReactElement {
  const { connection, account } = useHitherly();
  const shell = useShell();
  const attempt = useAttempt();
  const confirmUnpair = useConfirmUnpair();
  const { current, links, lanAddress, mayBeForgotten } = useStore(connection.state);
  const hasCloud = useStore(account.state, ({ step }) => step !== 'unavailable');

  return (
    <Sheet title="Connection" onClose={() => navigation.goBack()}>
      {mayBeForgotten && (
        <Banner
          icon="link-off"
          title="The Mac may have forgotten this phone"
          body="It takes the connection but never answers. If it was reset or unpaired, pair again."
          actions={{ 'Pair again': confirmUnpair }}
        />
      )}
      <Group
        note={
          current === 'offline'
            ? 'What you send waits for up to 24 hours, and leaves as soon as the Mac is back.'
            : 'Each transfer takes the best route by itself.'
        }
      >
        {ROUTES.filter((route) => hasCloud || route !== 'cloud').map((route) => (
          <LinkRow key={route} route={route} status={links[route]} lanAddress={lanAddress} />
        ))}
      </Group>
      <Button
        kind="text"
        icon="content-copy"
        label="Copy diagnostics"
        onPress={() =>
          attempt(shell.copyText(connection.diagnostics()), 'Diagnostics copied. They hold no content or keys.')
        }
      />
    </Sheet>
  );
}
