import { createStore } from 'zustand/vanilla';
import type { PairingApi, PairingState } from '../../api';
import type { Delivery } from '../../delivery/delivery';
import type { Platform, Watchable } from '../../platform';
import { checkCodeOf } from '../../protocol/keys';
import { OK, type Ack } from '../../protocol/messages';
import { parsePairingCode, type PairingCode } from '../../protocol/pairingCode';
import { Refusal } from '../../refusal';
import { backoff, MINUTE, pause, SECOND } from '../../util/time';
import { sayFarewell } from './farewell';
import type { PairingLine } from './pairingLine';
import { PairingStore, type Pairing } from './pairingStore';
import { openLine, propose } from './proposal';

const badCode = (): Refusal => new Refusal('bad_code', 'This code is not valid, show a new one on your Mac.');

export interface PairingFeature extends PairingApi {
  /** Null until the Mac has agreed. */
  current: Watchable<Pairing | null>;
  revise(changes: Partial<Pick<Pairing, 'peerName' | 'lanAddress'>>): void;
}

interface Attempt {
  pairing: Pairing;
  line: PairingLine;
}

export async function startPairing(platform: Platform, delivery: Delivery): Promise<PairingFeature> {
  const { clock, crypto, log } = platform;
  const store = new PairingStore(platform, delivery.records);
  const state = createStore<PairingState>(() => ({ step: 'unpaired' }));
  const current = createStore<Pairing | null>(() => null);
  let attempt: Attempt | null = null;
  // The Mac may have heard a try that seemed to fail, and then takes that code again only with the same key.
  let unanswered: { codeText: string; pairing: Pairing } | null = null;

  function show(step: 'comparing' | 'pending' | 'paired', { peerName, sharedKey, pairedAt }: Pairing): void {
    state.setState({ step, macName: peerName, checkCode: checkCodeOf(crypto, sharedKey), pairedAt }, true);
  }

  function settle(pairing: Pairing | null, endedBy?: string): void {
    attempt?.line.abandon();
    attempt = null;
    delivery.belongTo(pairing?.id ?? null);
    current.setState(pairing, true);
    if (pairing) show('paired', pairing);
    else state.setState({ step: 'unpaired', endedBy }, true);
  }

  function check(codeText: string): PairingCode {
    const code = parsePairingCode(codeText, clock.now());
    if (!code || store.isUsed(code)) throw badCode();
    return code;
  }

  async function scan(codeText: string): Promise<void> {
    const code = check(codeText);
    const { step } = state.getState();
    if (step === 'paired' || step === 'pending') throw new Refusal('already_paired', 'Unpair from your Mac first.');
    const pairing =
      unanswered?.codeText === codeText ? unanswered.pairing : propose(platform, code, delivery.ids.next());
    if (!pairing) throw badCode();

    const line = openLine(platform, pairing);
    attempt?.line.abandon();
    attempt = { pairing, line };
    unanswered = { codeText, pairing };
    state.setState({ step: 'connecting', macName: code.name }, true);
    const body = { name: platform.deviceName, otp: code.otp };
    const ack = await line.ask({ id: pairing.id, type: 'pair', seq: 0, body });
    if (line.abandoned) return;
    if (!ack?.ok) {
      settle(null);
      const advice = 'Put both on the same Wi-Fi, or turn on Bluetooth, and try again.';
      throw ack ? badCode() : new Refusal('mac_unreachable', `${code.name} could not be reached. ${advice}`);
    }
    unanswered = null;
    store.markUsed(code);
    show('comparing', pairing);
  }

  async function awaitAgreement({ pairing, line }: Attempt): Promise<void> {
    let ack: Ack | null = null;
    for (let failures = 0; !line.abandoned; failures++) {
      ack = await line.ask({ id: pairing.id, type: 'pair', seq: 1, body: {} }, 15 * SECOND);
      if (ack || line.abandoned) break;
      const longestMs = platform.screenOn.getState() ? 5 * SECOND : MINUTE;
      await pause(clock, backoff(failures, 250, longestMs));
    }
    if (line.abandoned) return;
    if (!ack?.ok) {
      await cancel();
      throw new Refusal('declined', `${pairing.peerName} did not accept the pairing. Show a new code on it.`);
    }
    const paired: Pairing = { ...pairing, state: 'paired', pairedAt: clock.now() };
    const stored = store.update(paired);
    settle(paired);
    await stored;
  }

  async function confirm(): Promise<void> {
    const confirmed = attempt;
    if (state.getState().step === 'unpaired') throw new Refusal('not_scanned', 'Scan the code on your Mac first.');
    if (!confirmed || state.getState().step !== 'comparing') return;
    show('pending', confirmed.pairing);
    try {
      await store.create(confirmed.pairing);
    } catch (error) {
      if (attempt === confirmed) show('comparing', confirmed.pairing);
      throw error;
    }
    await awaitAgreement(confirmed);
  }

  async function cancel(): Promise<void> {
    const { step } = state.getState();
    if (step !== 'paired') settle(null);
    if (step === 'pending') await store.erase();
  }

  async function unpair(): Promise<void> {
    if (!current.getState()) return cancel();
    await store.erase();
    delivery.belongTo(null);
    await sayFarewell(delivery, clock);
    if (current.getState()) settle(null);
  }

  delivery.receiver.handle('unpair', async ({ afterAck }) => {
    await store.erase();
    afterAck(() => settle(null, current.getState()?.peerName));
    return OK;
  });

  const stored = await store.load();
  if (stored?.state === 'pending') {
    // The Mac may have agreed just before a crash, so what was queued and applied since then is kept.
    delivery.belongTo(stored.id);
    attempt = { pairing: stored, line: openLine(platform, stored) };
    show('pending', stored);
    awaitAgreement(attempt).catch(() => log('pairing was declined'));
  } else {
    settle(stored);
  }

  return {
    state,
    current,
    preview: (codeText) => check(codeText).name,
    scan,
    confirm,
    cancel,
    unpair,
    revise({ peerName, lanAddress }) {
      const known = current.getState();
      if (!known) return;
      const revised = { ...known, peerName: peerName ?? known.peerName, lanAddress: lanAddress ?? known.lanAddress };
      if (revised.peerName === known.peerName && revised.lanAddress === known.lanAddress) return;
      void store.update(revised);
      current.setState(revised, true);
      show('paired', revised);
    },
  };
}
