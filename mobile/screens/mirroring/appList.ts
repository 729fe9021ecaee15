import type { InstalledApp } from '@hitherly/core';

export interface ListedApp extends InstalledApp {
  searchKey: string;
}

/** Letters whose stroke or missing dot Unicode does not count as an accent. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };

const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** Enabled apps first, and each part in alphabetical order. */
export function arrangeApps(apps: readonly InstalledApp[], enabled: Readonly<Record<string, string>>): ListedApp[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const rank = ({ packageName }: InstalledApp): number => (packageName in enabled ? 0 : 1);
  return apps
    .map((app) => ({ ...app, searchKey: searchKey(app.label) }))
    .sort((a, b) => rank(a) - rank(b) || collator.compare(a.searchKey, b.searchKey));
}

export function searchApps(apps: readonly ListedApp[], query: string): ListedApp[] {
  const wanted = searchKey(query);
  return apps.filter((app) => app.searchKey.includes(wanted));
}
