import { messageOf } from '@hitherly/core';
import type { ReactElement } from 'react';
import { Button, Message } from './ui';

export function LoadFailure({ title, error, retry }: { title: string; error: unknown; retry(): void }): ReactElement {
  return (
    <Message picture="error-outline" tone="error" title={title} body={messageOf(error)}>
      <Button label="Try again" onPress={retry} />
    </Message>
  );
}
