import type { ReactElement } from 'react';

/** Laying out a whole megabyte would stall the page, and with it the phone. */
const SHOWN_CHARACTERS = 2000;

export const Clip = ({ label, text }: { label: string; text: string }): ReactElement => (
  <output className="clip" aria-label={label} tabIndex={0}>
    {text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text}
  </output>
);
