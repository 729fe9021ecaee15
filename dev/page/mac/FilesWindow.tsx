import { isUnfinished } from '@hitherly/core/delivery/transfer';
import type { ReactElement } from 'react';
import { chooseFiles } from '../../browser/sources';
import type { MacView } from '../../launcher/contract';
import { dropOnMac, tellMac } from '../desk';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { outcomeOf } from './outcome';

export function FilesWindow({ sent, downloads, downloadsFolder }: MacView): ReactElement {
  const leaving = sent.filter(({ kind }) => kind === 'file').filter((file, age) => age === 0 || isUnfinished(file));
  return (
    <Card title="Files">
      <button className="tappable drop-zone" onClick={() => chooseFiles().then(dropOnMac)}>
        <Icon name="upload-file" size={20} />
        Drop or choose files to send
      </button>
      <ul className="list files" aria-label="Sent files">
        {leaving.map((file) => (
          <li key={file.id} className="row">
            <span className="hint grow">
              {file.fileName}: {outcomeOf(file)}
            </span>
            {isUnfinished(file) && <Button onClick={() => tellMac({ do: 'cancel', transfer: file.id })}>Cancel</Button>}
          </li>
        ))}
      </ul>
      <h4 title={downloadsFolder}>Mac’s Downloads</h4>
      {downloads.length === 0 && <p className="hint">Files sent from the phone land here.</p>}
      <ul className="list files" aria-label="Mac’s Downloads">
        {downloads.map(({ name }) => (
          <li key={name}>
            <a className="tappable file" href={`/desk/downloads/${encodeURIComponent(name)}`} download>
              <Icon name="insert-drive-file" size={16} />
              <span className="grow">{name}</span>
            </a>
          </li>
        ))}
      </ul>
    </Card>
  );
}
