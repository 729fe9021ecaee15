import { describe, expect, it } from 'vitest';
import { arrangeApps, searchApps } from './appList';

const apps = ['Zebra', 'Météo France', 'bank', 'Łódź Bus', 'İşCep', 'C++ (beta)', '微信'].map((label, index) => ({
  label,
  packageName: `app.n${index}`,
}));
const labels = (list) => list.map(({ label }) => label);

describe('the list of apps', () => {
  it('puts enabled apps first, then sorts without regard to case', () => {
    expect(labels(arrangeApps(apps.slice(0, 3), { 'app.n0': 'Zebra' }))).toEqual(['Zebra', 'bank', 'Météo France']);
  });

  it.each([
    ['  METEO  france ', 'Météo France'],
    ['me\u0301te\u0301o', 'Météo France'],
    ['lodz', 'Łódź Bus'],
    ['iscep', 'İşCep'],
    ['ＢＡＮＫ', 'bank'],
    ['++ (', 'C++ (beta)'],
    ['微', '微信'],
  ])('finds "%s" in %s', (query, label) => {
    expect(labels(searchApps(arrangeApps(apps, {}), query))).toEqual([label]);
  });

  it('shows every app for a search of only spaces', () => {
    expect(searchApps(arrangeApps(apps, {}), '  ')).toHaveLength(apps.length);
  });
});
