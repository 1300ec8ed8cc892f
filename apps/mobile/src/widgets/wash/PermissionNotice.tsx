import BellOff from '@lucide/icons/icons/bell-off';
import { useService } from '../../services/account';
import { useObserved, usePlatform } from '../../services/app';
import { alertService } from '../../services/reminders';
import { Button, Notice } from '../../ui';

interface Props {
  /** What would not reach her. */
  of: 'reminders' | 'timers';
  /** She has one running. Until then, she is not pressed for a permission that she has never been asked. */
  inUse: boolean;
}

/** Says why notifications cannot reach her on this device, and how to mend that. Draws nothing when they can. */
export function PermissionNotice({ of, inUse }: Props) {
  const { openSettings } = usePlatform().notifier;
  const alerts = useService(alertService);
  const permission = useObserved(alerts.permission);
  if (permission === undefined || permission === 'granted') return null;
  if (!inUse && permission === 'unasked') return null;

  const ask = (label: string) => ({ label, onPress: () => alerts.ask() });
  const settings = openSettings && { label: 'Open settings', onPress: () => openSettings(permission) };
  const { fix, ...words } = {
    unasked: {
      title: 'Notifications aren’t on yet',
      message: `Allow them so that ${of} reach you on this device.`,
      fix: ask('Allow notifications'),
    },
    denied: {
      title: 'Notifications are off',
      message: `For now, ${of} show only inside the app. ${
        settings
          ? 'Allow notifications in Settings.'
          : 'Open this site’s settings, beside the address bar, and allow notifications.'
      }`,
      fix: settings ?? ask('Check again'),
    },
    inexact: {
      title: `Your ${of} may be late`,
      message: 'Allow “Alarms & reminders” in Settings and they’ll arrive on the minute.',
      fix: settings,
    },
    unsupported: {
      title: 'This browser can’t show notifications',
      message: `Here, ${of} show only inside the app.`,
      fix: undefined,
    },
  }[permission];

  return (
    <Notice tone="caution" icon={BellOff} {...words}>
      {fix && <Button size="small" style={{ marginTop: 4 }} {...fix} />}
    </Notice>
  );
}
