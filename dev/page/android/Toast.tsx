import { useEffect, useState, type ReactElement } from 'react';
import { usePhone } from '../phoneContext';

export function Toast(): ReactElement {
  const { presence } = usePhone();
  const [{ text, serial }, setToast] = useState({ text: '', serial: 0 });
  useEffect(
    () => presence.onToast((next) => setToast((last) => ({ text: next, serial: last.serial + 1 }))),
    [presence],
  );

  // It fades by itself, and a new key starts that over.
  return (
    <output className="toast" aria-label="Toast">
      {text && <span key={serial}>{text}</span>}
    </output>
  );
}
