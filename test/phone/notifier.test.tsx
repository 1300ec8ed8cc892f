import { NativeModules, Platform } from 'react-native';

// The library's own JavaScript runs, with its checks. Only its native half is a stand-in.
function onAndroid(launch = null) {
  const native = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getInitialNotification: async () => launch,
    getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 0 } }),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
  };
  Platform.OS = 'android';
  NativeModules.NotifeeApiModule = Object.assign(NativeModules.NotifeeApiModule ?? {}, native);
  const { nativeNotifier } = require('../../apps/mobile/src/platform/native/notifier');
  return { native, notifier: nativeNotifier() };
}

const subject = { topic: 'takedown', recordId: 'braids' };

test('an alert becomes an exact alarm that opens the app, and her words stay text', async () => {
  const { native, notifier } = onAndroid();
  const at = Date.now() + 60_000;
  await notifier.alarms.add('id', { at, title: 'Twists <3 & beads', body: 'Go slowly.', subject });
  expect(native.createTriggerNotification.mock.calls[0]).toMatchObject([
    {
      title: 'Twists &lt;3 &amp; beads',
      data: subject,
      android: { channelId: 'reminders', pressAction: { launchActivity: 'default' } },
    },
    { timestamp: at, alarmManager: { type: 3 } },
  ]);
  expect(await notifier.permission()).toBe('inexact');
});

test.each([
  ['follows a tap', { pressAction: { id: 'default' } }, subject],
  ['from Recents ignores an old tap', {}, null],
])('a launch %s', async (_how, press, tapped) => {
  const { notifier } = onAndroid({ notification: { data: subject }, ...press });
  await jest.runOnlyPendingTimersAsync();
  expect(notifier.tapped.get()).toEqual(tapped);
});
