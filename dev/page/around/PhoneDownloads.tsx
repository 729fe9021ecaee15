import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { usePhone } from '../phoneContext';

export function PhoneDownloads(): ReactElement {
  const { downloads } = usePhone();
  const files = useStore(downloads.files);
  return (
    <Card title="Phone’s Downloads">
      {files.length === 0 && <p className="hint">Files dropped on the Mac land here.</p>}
      <ul className="list files">
        {files.map(({ uri, name }) => (
          <li key={uri}>
            <button className="tappable file" onClick={() => downloads.open(uri)}>
              <Icon name="insert-drive-file" size={16} />
              <span className="grow">{name}</span>
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}
