import { createObservable } from '@hair/client';
import { subjectSchema, type PlannedAlert, type Subject } from '@hair/core/reminders';
import type { Notifier, Permission } from '../../ports/reminders';
import { TAP_CHANNEL } from './notifierTaps';

const CHIME_HZ = [784, 988, 1319, 784, 988, 1319];
const NOTE_SECONDS = 0.3;

function permission(): Permission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function chime() {
  // A page that she has not touched since it loaded may neither sound nor vibrate.
  if (!navigator.userActivation.hasBeenActive) return;
  if ('vibrate' in navigator) navigator.vibrate([500, 250, 500, 250, 500]);
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio);
  const volume = new GainNode(audio);
  CHIME_HZ.forEach((pitch, index) => {
    const start = index * NOTE_SECONDS;
    tone.frequency.setValueAtTime(pitch, start);
    volume.gain.setValueAtTime(0.5, start).exponentialRampToValueAtTime(0.01, start + NOTE_SECONDS);
  });
  tone.connect(volume).connect(audio.destination);
  tone.onended = () => void audio.close();
  tone.start();
  tone.stop(CHIME_HZ.length * NOTE_SECONDS);
}

const worker = async () =>
  'serviceWorker' in navigator ? navigator.serviceWorker.getRegistration() : undefined;

/** With no tab open, the service worker opens one with the subject in its address. It is read once. */
function takeLaunchSubject(): Subject | null {
  const subject = subjectSchema.safeParse(Object.fromEntries(new URLSearchParams(location.hash.slice(1))));
  if (subject.success) history.replaceState(null, '', location.pathname);
  return subject.data ?? null;
}

export function webNotifier(): Notifier {
  const tapped = createObservable(takeLaunchSubject());
  new BroadcastChannel(TAP_CHANNEL).onmessage = ({ data }: MessageEvent<Subject>) => tapped.set(data);
  const shown: Notification[] = [];

  async function show({ at, title, body, subject }: PlannedAlert) {
    // With several tabs open, the tag makes their notifications one.
    const options = { body, data: subject, icon: '/icon-192.png', tag: JSON.stringify([subject, at]) };
    try {
      const notification = new Notification(title, options);
      shown.push(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapped.set(subject);
      };
    } catch {
      // Browsers on phones let only a service worker show one.
      await (await worker())?.showNotification(title, options);
    }
  }

  return {
    tapped,
    permission: () => Promise.resolve(permission()),
    ask: async () => permission() === 'unasked' && Notification.requestPermission(),
    announce(alert) {
      if (permission() === 'granted') show(alert).catch(console.error);
      if (alert.subject.topic === 'step_timer') chime();
    },
    async clear() {
      const ofWorker = permission() === 'granted' ? await (await worker())?.getNotifications() : undefined;
      for (const notification of [...shown.splice(0), ...(ofWorker ?? [])]) notification.close();
    },
  };
}
