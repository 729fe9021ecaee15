import type { MirroringApi } from '../../api';
import type { PostedNotification, ShadeEvent, Stop } from '../../platform';
import { DAY } from '../../util/time';
import type { FeatureContext } from '../context';
import { Backlog } from './backlog';
import { openChoices } from './choices';
import { Mirror } from './mirror';
import { acceptReplies } from './replies';

export async function startMirroring(context: FeatureContext): Promise<MirroringApi> {
  const { platform, settings, pairing } = context;
  const { shade, log } = platform;
  const [choices, mirror] = await Promise.all([openChoices(context), Mirror.open(context)]);
  const backlog = new Backlog(platform);
  let stopListening: Stop | null = null;
  /** The keys with news that is fresher than the list of the shade which is being fetched. */
  let heardMeanwhile: Set<string> | null = null;

  const isOn = (): boolean =>
    settings.state.getState().mirroringEnabled && shade.access.getState() && pairing.getState().step === 'paired';

  /** Undefined for an app that is not mirrored now. */
  function labelOf(pkg: string | null): string | undefined {
    const labels = choices.enabledApps.getState();
    return pkg !== null && isOn() && Object.hasOwn(labels, pkg) ? labels[pkg] : undefined;
  }

  function show(notification: PostedNotification): void {
    const { key, pkg } = notification;
    if (labelOf(pkg) === undefined) return;
    backlog.put(key, () => {
      const label = labelOf(pkg);
      return label === undefined ? mirror.remove(key) : mirror.show(notification, label);
    });
  }

  function remove(key: string): void {
    // This cannot wait for its turn: a link may appear first.
    if (mirror.has(key)) mirror.withdraw(key);
    backlog.put(key, () => mirror.remove(key));
  }

  async function catchUp(): Promise<void> {
    const heard = (heardMeanwhile = new Set<string>());
    const active = await shade.active().catch(() => log('could not list the notifications'));
    if (heardMeanwhile !== heard) return;
    heardMeanwhile = null;
    if (!active) return;
    const present = new Set(active.map(({ key }) => key));
    for (const { key } of mirror.all()) if (!present.has(key) && !heard.has(key)) remove(key);
    const newsSince = Math.max(choices.widenedAt(), platform.clock.now() - DAY);
    for (const notification of active) {
      const { key, postedAt } = notification;
      if (!heard.has(key) && (mirror.has(key) || postedAt > newsSince)) show(notification);
    }
  }

  function handle(event: ShadeEvent): void {
    if (event.kind === 'connected') return void catchUp();
    heardMeanwhile?.add(event.kind === 'posted' ? event.notification.key : event.key);
    if (event.kind === 'posted') show(event.notification);
    else remove(event.key);
  }

  function applyChoices(): void {
    mirror.forgetOtherPairings();
    for (const { key, pkg } of mirror.all()) if (labelOf(pkg) === undefined) remove(key);
    if (isOn()) {
      stopListening ??= shade.onEvent(handle);
    } else {
      stopListening?.();
      stopListening = null;
    }
  }

  function followSwitch(): void {
    if (isOn() && !stopListening) choices.noteWidened();
    applyChoices();
  }

  applyChoices();
  for (const source of [settings.state, shade.access, pairing]) source.subscribe(followSwitch);
  choices.enabledApps.subscribe(applyChoices);
  mirror.removalExpired.listen((key) => backlog.has(key) || backlog.put(key, () => mirror.removeAgain(key)));
  acceptReplies(context, (key) => labelOf(mirror.has(key) ? mirror.sourceOf(key) : null));
  if (isOn()) await catchUp();

  return {
    access: shade.access,
    enabledApps: choices.enabledApps,
    setAppEnabled: choices.setAppEnabled,
    installedApps: async () => (await shade.installedApps()).filter((app) => app.packageName !== platform.packageName),
    appIcon: (packageName) => shade.appIcon(packageName),
  };
}
