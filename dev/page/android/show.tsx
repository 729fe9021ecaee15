import { App } from '@hitherly/mobile/App';
import type { Root } from 'react-dom/client';
import { bootPhone } from '../../browser/phone';
import { createShell } from '../../browser/shell';
import { watchDesk } from '../desk';
import { PHONE_BOOTED, PhoneContext } from '../phoneContext';
import { Android } from './Android';

/** Shows the phone's own document. It needs no page around it. */
export async function show(root: Root): Promise<void> {
  // In the frame, the page around it reloads after a rebuild.
  if (!frameElement) watchDesk();
  root.render(<p className="elsewhere">This phone is open in another tab. Close that one to use it here.</p>);

  // Two cores on one storage would send every item twice. The lock goes when the document does.
  await navigator.locks.request('phone', async () => {
    root.render(null);
    const phone = await bootPhone();
    root.render(
      <PhoneContext value={phone}>
        <Android>
          <App start={async () => phone.core} shell={createShell(phone)} />
        </Android>
      </PhoneContext>,
    );
    frameElement?.dispatchEvent(new CustomEvent(PHONE_BOOTED, { detail: phone }));
    await new Promise(() => {});
  });
}
