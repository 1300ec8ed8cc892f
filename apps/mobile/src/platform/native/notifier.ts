import { createObservable } from '@hair/client';
import { subjectSchema, type PlannedAlert, type Subject } from '@hair/core/reminders';
import { Linking, Platform, Vibration } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Notifier } from '../../ports/reminders';
import { palettes } from '../../ui/tokens';

// Two channels, so that she can silence reminders on Android and still hear a timer.
const REMINDERS = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT };
const TIMERS = { id: 'timers', name: 'Wash day timers', importance: AndroidImportance.HIGH };

const BUZZES = [0, 500, 250, 500, 250, 500];

/** On Android the library reads a title or body as HTML. */
const literal = (words: string) =>
  Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;

async function add(id: string, { at, title, body, subject }: PlannedAlert) {
  const channel = subject.topic === 'step_timer' ? TIMERS : REMINDERS;
  const channelId = await notifee.createChannel({ ...channel, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id,
      title: literal(title),
      body: literal(body),
      data: subject,
      ios: { sound: 'default' },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: palettes.light.primary,
        pressAction: { id: 'default' },
      },
    },
    // Where she has not allowed exact alarms, the library sets an inexact one.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call once, as the bundle loads: Android looks for the background handler before any screen exists. */
export function nativeNotifier(): Notifier {
  const tapped = createObservable<Subject | null>(null);

  function open(notification: Notification | undefined) {
    const subject = subjectSchema.safeParse(notification?.data);
    if (subject.success) tapped.set(subject.data);
  }
  function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) open(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(event).then(onEvent));
  // iOS reports the tap that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((launch) => {
      // Reopening the app from Recents replays the notification that first launched it, but with no press.
      if (launch?.pressAction) open(launch.notification);
    }, console.error);
  }

  return {
    tapped,
    alarms: {
      add,
      pendingIds: () => notifee.getTriggerNotificationIds(),
      cancel: (id) => notifee.cancelTriggerNotification(id),
    },
    async permission() {
      const { authorizationStatus, android } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
      if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
      return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
    },
    ask: () => notifee.requestPermission(),
    openSettings(permission) {
      if (Platform.OS === 'ios') return Linking.openSettings();
      return permission === 'inexact'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },
    // The system shows the notification itself. This reaches her on silent, and with notifications off.
    announce({ subject }) {
      if (subject.topic === 'step_timer') Vibration.vibrate(BUZZES);
    },
    clear: () => notifee.cancelAllNotifications(),
  };
}
