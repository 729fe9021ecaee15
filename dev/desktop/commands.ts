import { statSync } from 'node:fs';
import QRCode from 'qrcode';
import type { NodeMac } from '../mac/nodeMac';
import { fileAt } from '../node/files';
import type { Narrator, Print } from './narrator';
import { typedPaths } from './paths';

interface Command {
  /** The last one takes the rest of the line. */
  parameters: string[];
  summary: string;
  run(first: string, second: string): void | Promise<void>;
}

export type Obey = (line: string) => Promise<void>;

/** Splits off the first word. */
function behead(text: string): [word: string, rest: string] {
  const [word = ''] = text.trim().split(/\s/, 1);
  return [word, text.trim().slice(word.length).trim()];
}

/** Returns the function that carries out one typed line. It rejects with what to tell the user. */
export function createCommands(mac: NodeMac, narrator: Narrator, print: Print, hasServer: boolean): Obey {
  let signingIn: string | null = null;

  function needPhone(): void {
    if (mac.state.getState().phoneName === null) throw new Error('No phone is paired. Type "code" to pair one.');
  }

  const commands: Record<string, Command> = {
    code: {
      parameters: [],
      summary: 'Show a new QR code',
      async run() {
        const code = mac.newCode();
        print(await QRCode.toString(code, { type: 'terminal', small: true, errorCorrectionLevel: 'L' }));
        narrator.say(code);
        narrator.say('Scan it in Hitherly within 5 minutes.');
      },
    },
    send: {
      parameters: ['PATH…'],
      summary: 'Send files: type their paths, or drop them here',
      async run(typed) {
        needPhone();
        const paths = typedPaths(typed);
        const folder = paths.find((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory());
        if (folder) throw new Error(`${folder} is a folder. Only files can be sent.`);
        narrator.follow(await mac.sendFiles(paths.map(fileAt)));
      },
    },
    reply: {
      parameters: ['NUMBER', 'TEXT'],
      summary: 'Reply to a notification',
      async run(number, text) {
        needPhone();
        const key = narrator.notificationKey(Number(number));
        if (key === undefined) throw new Error(`No notification has the number ${number}.`);
        narrator.follow([await mac.reply(key, text)]);
      },
    },
    signin: {
      parameters: ['EMAIL'],
      summary: 'Mail a sign-in code, for cloud sync',
      async run(email) {
        if (!hasServer) throw new Error('Cloud sync needs a server. Start again with --server URL.');
        await mac.requestCode(email);
        signingIn = email;
        narrator.say('Type "verify" and the code from the mail.');
      },
    },
    verify: {
      parameters: ['CODE'],
      summary: 'Finish signing in',
      async run(code) {
        if (signingIn === null) throw new Error('Type "signin" and your email first.');
        await mac.signIn(signingIn, code);
      },
    },
    signout: { parameters: [], summary: 'Stop using the cloud', run: () => mac.signOut() },
    unpair: {
      parameters: [],
      summary: 'Forget the phone',
      async run() {
        needPhone();
        await mac.unpair();
      },
    },
    help: {
      parameters: [],
      summary: 'Show this list. Ctrl+C quits',
      run() {
        for (const [name, { parameters, summary }] of Object.entries(commands)) {
          narrator.say(`  ${[name, ...parameters].join(' ').padEnd(19)}${summary}`);
        }
      },
    },
  };

  return async (line) => {
    const [typed, rest] = behead(line);
    if (!typed) return;
    const name = typed.toLowerCase();
    const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
    if (!command) throw new Error(`"${typed}" is not a command. Type "help" for the list.`);
    const given: [string, string] = command.parameters.length > 1 ? behead(rest) : [rest, ''];
    if (given.filter(Boolean).length !== command.parameters.length) {
      throw new Error(`Usage: ${[name, ...command.parameters].join(' ')}`);
    }
    await command.run(...given);
  };
}
