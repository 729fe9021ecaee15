import type { Clock, Lan, Stop } from '../platform';
import { lanAddress } from '../protocol/messages';
import { Alarm } from '../util/alarm';

export const MDNS_SERVICE = '_hitherly._tcp';
const SEARCH_MS = 5000;
const MAX_LEADS = 4;

/** Finds a Mac that has moved. Anyone can answer mDNS, so an address from it is only a lead, good for one try. */
export class MacFinder {
  private readonly searchEnd: Alarm;
  private stopSearch: Stop | null = null;
  private leads: string[] = [];
  private triedKnown = false;

  constructor(
    private readonly lan: Lan,
    clock: Clock,
    private readonly macId: string,
    private readonly knownAddress: () => string | null,
    private readonly onLead: () => void,
  ) {
    this.searchEnd = new Alarm(clock, () => this.stop());
  }

  /** Leads take turns with the known address, so that false ones cannot crowd it out. */
  nextAddress(): string | null {
    const known = this.knownAddress();
    const lead = this.triedKnown || !known ? this.leads.shift() : undefined;
    this.triedKnown = !lead;
    return lead ?? known;
  }

  search(): void {
    // Searching again after a false lead would find it again, and dial it with no backoff.
    if (this.stopSearch || !this.triedKnown) return;
    const seen = new Set([this.knownAddress(), ...this.leads]);
    this.stopSearch = this.lan.discover(MDNS_SERVICE, (id, address) => {
      if (id !== this.macId || seen.has(address) || seen.size > MAX_LEADS) return;
      if (!lanAddress.safeParse(address).success) return;
      seen.add(address);
      this.leads.push(address);
      this.onLead();
    });
    this.searchEnd.ringWithin(SEARCH_MS);
  }

  stop(): void {
    this.searchEnd.cancel();
    this.stopSearch?.();
    this.stopSearch = null;
  }
}
