import { startNodeMac } from '../mac/nodeMac';
import { lanHost } from './address';
import { startBeacon } from './beacon';
import { ClipboardWatch, type SystemClipboard } from './clipboardWatch';
import { createCommands, type Obey } from './commands';
import { Narrator, type Print } from './narrator';
import type { Options } from './options';

export interface Desktop {
  obey: Obey;
  close(): Promise<void>;
}

/** The Mac stand-in, joined to a clipboard and a terminal. */
export async function startDesktop(options: Options, clipboard: SystemClipboard, print: Print): Promise<Desktop> {
  const watch = new ClipboardWatch(clipboard);
  const mac = await startNodeMac({
    name: options.name,
    home: options.home,
    downloadsFolder: options.downloads,
    serverUrl: options.server,
    port: options.port,
    ...(options.lan && { host: '0.0.0.0', publicHost: () => lanHost(options.interface) }),
    async onClip(text) {
      await watch.write(text).catch((error: Error) => {
        complain(error);
        throw error;
      });
      print('The phone’s clipboard is ready to paste.');
    },
  });
  const narrator = new Narrator(mac, print);
  const complain = (error: Error): void => narrator.say(error.message);
  const obey = createCommands(mac, narrator, print, options.server !== undefined);

  const tellAddress = (): void => narrator.say(`${options.name} is at ${mac.lanAddress() ?? 'no address yet'}.`);
  tellAddress();
  if (!options.lan) narrator.say('Only this computer can reach it. For a real phone, run: npm run mac -- --lan');
  narrator.say(`Files from the phone go to ${mac.downloadsFolder}`);
  const stopBeacon = options.lan ? startBeacon(mac, tellAddress) : null;

  const sendCopy = (text: string): void =>
    void mac.copy(text).then((transfer) => narrator.follow(transfer ? [transfer] : []), complain);
  await watch.start(sendCopy).catch(complain);

  const { phoneName } = mac.state.getState();
  if (phoneName === null) await obey('code');
  else narrator.say(`Paired with ${phoneName}.`);
  narrator.say('Type "help" for the commands.');

  return {
    obey: (line) => obey(line).catch(complain),
    async close() {
      watch.stop();
      await stopBeacon?.();
      await mac.close();
    },
  };
}
