import type { PairingState } from '@hitherly/core';
import { use, useSyncExternalStore, type ReactElement } from 'react';
import type { CodeKind, MacView } from '../../launcher/contract';
import { tellMac } from '../desk';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { PhoneContext } from '../phoneContext';

const CODES: Record<CodeKind, string> = {
  fresh: 'A valid code',
  expired: 'An expired code',
  foreign: 'Some other QR code',
};

const neverChanges = () => (): void => {};

/** Undefined while the phone boots. */
function usePhoneStep(): PairingState['step'] | undefined {
  const pairing = use(PhoneContext)?.core.pairing.state;
  return useSyncExternalStore(pairing?.subscribe ?? neverChanges, () => pairing?.getState().step);
}

export function PairingWindow({ phoneName, checkCode, code, address }: MacView): ReactElement {
  // In another browser the phone is a fresh install, and needs a code although the Mac has a pairing.
  const phoneStep = usePhoneStep() ?? 'paired';
  const digits = checkCode && phoneStep !== 'unpaired' && (
    <p className="hint">
      Check code{' '}
      <output className="digits" aria-label="Check code">
        {checkCode.slice(0, 3)} {checkCode.slice(3)}
      </output>
    </p>
  );

  return (
    <Card title="Pairing">
      {phoneName === null || phoneStep !== 'paired' ? (
        <div className="stack centred">
          <img className="qr" src={`/desk/code.png?${code.serial}`} alt={CODES[code.kind]} />
          {digits}
          <select
            className="field"
            aria-label="Code to show"
            value={code.kind}
            onChange={({ target }) => tellMac({ do: 'showCode', kind: target.value as CodeKind })}
          >
            {Object.entries(CODES).map(([kind, label]) => (
              <option key={kind} value={kind}>
                {label}
              </option>
            ))}
          </select>
        </div>
      ) : (
        <div className="stack centred">
          <Icon name="phonelink-lock" size={44} />
          <strong>Paired with {phoneName}</strong>
          {digits}
          <p className="hint">This Mac is at {address}</p>
          <Button onClick={() => tellMac({ do: 'unpair' })}>Unpair</Button>
        </div>
      )}
    </Card>
  );
}
