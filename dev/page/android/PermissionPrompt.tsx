import type { ReactElement } from 'react';
import type { Display } from '../../browser/system';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { GRANTS } from './switches';

export function PermissionPrompt({ grant, answer }: NonNullable<Display['prompt']>): ReactElement {
  const { icon, question } = GRANTS[grant];
  return (
    <div className="over scrim">
      <div className="stack prompt" role="alertdialog" aria-label={question}>
        <Icon name={icon} size={28} />
        <p>{question}</p>
        <Button autoFocus onClick={() => answer(true)}>
          Allow
        </Button>
        <Button onClick={() => answer(false)}>Don’t allow</Button>
      </div>
    </div>
  );
}
