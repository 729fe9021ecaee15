import type { ClipContent } from '@hitherly/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../kit/Card';
import { Clip } from '../kit/Clip';
import { usePhone } from '../phoneContext';

function describe(content: ClipContent): string {
  if (content.kind === 'files') return content.files.map(({ name }) => `File: ${name}`).join('\n');
  if (content.kind !== 'text') return '';
  return content.sensitive ? '•••••••• (a password)' : content.text;
}

export function PhoneClipboard(): ReactElement {
  const text = useStore(usePhone().clipboard.content, describe);
  return (
    <Card title="Phone’s clipboard">
      <Clip label="On the phone’s clipboard" text={text} />
    </Card>
  );
}
