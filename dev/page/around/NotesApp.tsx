import { useRef, type ReactElement } from 'react';
import { chooseFiles } from '../../browser/sources';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { usePhone } from '../phoneContext';

const SKETCH = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 100">
  <rect width="160" height="100" fill="#CCE8E9"/>
  <circle cx="122" cy="28" r="13" fill="#F3BE62"/>
  <path d="M0 100 48 36l34 42 22-22 56 44z" fill="#00696E"/>
</svg>`;

const ONE_BYTE_TOO_MANY = 2 ** 20 + 1;

/** Another app on the phone, to copy from, paste into and share from. */
export function NotesApp(): ReactElement {
  const { clipboard, shareText, shareFiles } = usePhone();
  const note = useRef<HTMLTextAreaElement>(null);

  /** With nothing selected, the whole note. */
  function selection(): string {
    const { value = '', selectionStart, selectionEnd } = note.current ?? {};
    return value.slice(selectionStart, selectionEnd) || value;
  }

  function paste(): void {
    if (note.current) note.current.value = clipboard.text();
  }

  return (
    <Card title="Notes app">
      <textarea ref={note} className="field" aria-label="Note" rows={2} defaultValue="Gate B12, boarding at 18:40" />
      <div className="row wrap" role="group" aria-label="Selection menu">
        <Button look="filled" onClick={() => clipboard.copyText(selection(), false)}>
          Copy
        </Button>
        <Button onClick={paste}>Paste</Button>
        <Button onClick={() => shareText(selection())}>Share</Button>
        <Button onClick={() => shareText(selection())}>Send to Mac</Button>
      </div>
      <div className="extras">
        <Button look="plain" icon="password" onClick={() => clipboard.copyText(selection(), true)}>
          Copy as password
        </Button>
        <Button
          look="plain"
          icon="image"
          onClick={() => clipboard.copyFile(new File([SKETCH], 'sketch.svg', { type: 'image/svg+xml' }))}
        >
          Copy an image
        </Button>
        <Button look="plain" icon="subject" onClick={() => clipboard.copyText('x'.repeat(ONE_BYTE_TOO_MANY), false)}>
          Copy over 1 MB
        </Button>
        <Button look="plain" icon="share" onClick={() => chooseFiles().then(shareFiles)}>
          Share files
        </Button>
      </div>
    </Card>
  );
}
