import { dayOf } from '@hair/core/calendar';
import { planAlerts, type PlannedAlert } from '@hair/core/reminders';
import { createObservable } from '../observable';
import type { ClientPorts } from '../ports';
import { coalesce } from '../queue';
import { sameJson } from '../sameJson';
import type { Account } from '../types';
import { readFacts, watchFacts } from './facts';
import type { Notifier, Permission } from './notifier';

/** Nothing reports midnight or a new time zone, so the plan is made afresh this often. */
const LOOK_EVERY_MS = 60_000;
/** A hidden browser tab runs its timers up to a minute late. Past that, the device was asleep. */
const STILL_NEWS_MS = 90_000;

/** Whatever changes in an alert changes its id, so comparing ids compares plans. */
const idOf = ({ subject, at, title, body }: PlannedAlert) =>
  [subject.topic, subject.recordId, at, title, body].join('|');

/** Keeps the system's notifications equal to the plan, and announces each alert that falls due while the app runs. */
export function startAlerts(
  account: Account,
  notifier: Notifier,
  { clock, timer, onWake }: Pick<ClientPorts, 'clock' | 'timer' | 'onWake'>,
) {
  const permission = createObservable<Permission | undefined>(undefined);
  const due = createObservable<PlannedAlert | undefined>(undefined);
  const upcoming = createObservable<readonly PlannedAlert[]>([]);
  let plan: PlannedAlert[] = [];
  let handedOver: PlannedAlert[] | undefined;
  let lookedAt = clock.now();
  let cancelLook: (() => void) | undefined;
  let stopped = false;
  // Force-stopping an app on Android drops its alarms, which still read as pending. So each launch sets them all.
  let rearmed = false;

  const handOver = coalesce(async () => {
    const [{ alarms }, wanted] = [notifier, plan];
    const allowed = permission.get() === 'granted' || permission.get() === 'inexact';
    if (stopped || !alarms || !allowed || sameJson(wanted, handedOver)) return;
    handedOver = undefined;
    const ids = wanted.map(idOf);
    const pending = await alarms.pendingIds();
    for (const id of pending) if (!ids.includes(id)) await alarms.cancel(id);
    const armed = rearmed ? pending : [];
    for (const alert of wanted) {
      if (alert.at > clock.now() && !armed.includes(idOf(alert))) await alarms.add(idOf(alert), alert);
    }
    rearmed = true;
    handedOver = wanted;
  });

  function replan() {
    const now = clock.now();
    const today = dayOf(now);
    plan = planAlerts(readFacts(account, today), today);
    const fallen = plan.filter(({ at }) => at > Math.max(lookedAt, now - STILL_NEWS_MS) && at <= now);
    lookedAt = now;
    upcoming.set(plan.filter(({ at }) => at > now));
    cancelLook?.();
    cancelLook = timer(look, Math.min(LOOK_EVERY_MS, (upcoming.get()[0]?.at ?? Infinity) - now));
    // What the system refuses is offered again at the next look.
    handOver().catch(console.error);
    for (const alert of fallen) {
      notifier.announce(alert);
      due.set(alert);
    }
  }

  // A sync or a deletion changes many records in one breath.
  const replanOnce = coalesce(() => {
    if (!stopped) replan();
    return Promise.resolve();
  });
  const look = () => void replanOnce().catch(console.error);

  async function refresh() {
    permission.set(await notifier.permission());
    handedOver = undefined;
    await replanOnce();
  }
  const wake = () => void refresh().catch(console.error);

  const subscriptions = [onWake(wake), ...watchFacts(account, look)];
  function stop() {
    stopped = true;
    cancelLook?.();
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  }
  account.closed.addEventListener('abort', stop);
  account.onWipe(async () => {
    stop();
    // Waits out a handover in progress, which could otherwise add one after the rest are gone.
    await handOver();
    await notifier.clear();
  });
  look();
  wake();

  return {
    /** Undefined until the system has answered. */
    permission,
    upcoming,
    /** The alert that fell due last. */
    due,
    async ask() {
      await notifier.ask();
      await refresh();
    },
  };
}
