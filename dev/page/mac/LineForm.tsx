import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { Button } from '../kit/Button';

interface LineFormProps {
  label: string;
  action: string;
  /** Tells whether it worked. The text stays in the field if not. */
  onSubmit(text: string): Promise<boolean>;
}

export function LineForm({ label, action, onSubmit }: LineFormProps): ReactElement {
  const [text, setText] = useState('');

  async function submit(event: SyntheticEvent): Promise<void> {
    event.preventDefault();
    if (await onSubmit(text)) setText('');
  }

  return (
    <form className="row line-form" onSubmit={submit}>
      <input
        className="field grow"
        aria-label={label}
        placeholder={label}
        required
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <Button type="submit">{action}</Button>
    </form>
  );
}
