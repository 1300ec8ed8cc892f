// Browsers on phones show reminders through the service worker, so her tap arrives here and not in the page.
import type { Subject } from '@hair/core/reminders';
import { TAP_CHANNEL } from '../../src/platform/web/notifierTaps';

declare const self: ServiceWorkerGlobalScope;

const taps = new BroadcastChannel(TAP_CHANNEL);

async function open(subject: Subject) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(`/#${new URLSearchParams(subject)}`);
  taps.postMessage(subject);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as Subject));
});
