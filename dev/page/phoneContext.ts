import { createContext, use } from 'react';
import type { BrowserPhone } from '../browser/phone';

/** Fired on the phone's frame, with the phone as its `detail`, each time the document in it has booted. */
export const PHONE_BOOTED = 'phonebooted';

export const PhoneContext = createContext<BrowserPhone | null>(null);

export function usePhone(): BrowserPhone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('The phone has not booted');
  return phone;
}
