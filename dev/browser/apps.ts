import type { InstalledApp } from '@hitherly/core';

function app(label: string, name: string, hue: number): InstalledApp & { icon: string } {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">
    <circle cx="20" cy="20" r="20" fill="hsl(${hue} 50% 38%)"/>
    <text x="20" y="27" fill="white" font-family="sans-serif" font-size="20" text-anchor="middle">${label[0]}</text>
  </svg>`;
  return { label, packageName: `com.example.${name}`, icon: `data:image/svg+xml;base64,${btoa(picture)}` };
}

/** The other apps on the browser phone. */
export const APPS = {
  bank: app('Bank', 'bank', 215),
  cafe: app('Café Finder', 'cafe', 25),
  calendar: app('Calendar', 'calendar', 260),
  chat: app('Chat', 'chat', 145),
  mail: app('Mail', 'mail', 0),
  notes: app('Notes', 'notes', 45),
  podcasts: app('Podcasts', 'podcasts', 300),
  weather: app('Weather', 'weather', 195),
};
