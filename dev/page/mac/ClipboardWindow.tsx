import { useState, type ReactElement } from 'react';
import type { MacView } from '../../launcher/contract';
import { tellMac } from '../desk';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Clip } from '../kit/Clip';
import { outcomeOf } from './outcome';

export function ClipboardWindow({ clipboard, sent }: MacView): ReactElement {
  const [text, setText] = useState('Booking reference QX7-4821');
  const lastClip = sent.find(({ kind }) => kind === 'clipboard');
  return (
    <Card title="Mac’s clipboard">
      <Clip label="On the Mac’s clipboard" text={clipboard} />
      <label className="stack">
        <span className="hint">Text to copy</span>
        <textarea className="field" rows={2} value={text} onChange={({ target }) => setText(target.value)} />
      </label>
      <div className="row">
        <Button look="filled" onClick={() => tellMac({ do: 'copy', text })}>
          Copy
        </Button>
        <output className="hint grow" aria-label="Last copy">
          {lastClip && outcomeOf(lastClip)}
        </output>
      </div>
    </Card>
  );
}
