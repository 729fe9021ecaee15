import './lib/globals';

import { startHitherly, type Hitherly } from '@hitherly/core';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';
import { platform } from './lib/platform';
import { shell } from './lib/shell';
import { untilItWorks } from './lib/untilItWorks';
import power from './modules/power';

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

// quick-crypto loads react-native-worklets, whose frame loop would run all day.
power.pauseFrameLoop();

// A start with no screen does not wait for the screens' code.
const App = lazy(async () => ({ default: (await import('./App')).App }));

void preventAutoHideAsync();
registerRootComponent(() => <App start={start} shell={shell} />);
