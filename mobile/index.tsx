import './lib/globals';

import { startHitherly, type Hitherly } from '@hitherly/core';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';
import { platform } from './lib/platform';
import { shell } from './lib/shell';
import { untilItWorks } from './lib/untilItWorks';

const start: () => Promise<Hitherly> = untilItWorks(() => startHitherly(platform));

function startWithoutScreen(): void {
  start().catch(() => {
    platform.log('start failed');
    if (!platform.inFront.getState()) platform.presence.toast('Hitherly could not start. Open it to try again.');
  });
}

// A boot, the tile, a share and Auto-copy all need the core while no screen exists.
startWithoutScreen();
platform.inbox.onItem(startWithoutScreen);

// Loading the screens starts Reanimated's frame loop, which stops only when a screen is left. With none it never would.
const App = lazy(async () => ({ default: (await import('./App')).App }));

void preventAutoHideAsync();
registerRootComponent(() => <App start={start} shell={shell} />);
