import './lib/globals';

import { startHitherly, type Hitherly } from '@hitherly/core';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { platform } from './lib/platform';
import { shell } from './lib/shell';
import { untilItWorks } from './lib/untilItWorks';
import { SERVICE_TASK } from './modules/presence';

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
AppRegistry.registerHeadlessTask(SERVICE_TASK, () => () => new Promise<void>(() => {}));

void preventAutoHideAsync();
registerRootComponent(() => <App start={start} shell={shell} />);
