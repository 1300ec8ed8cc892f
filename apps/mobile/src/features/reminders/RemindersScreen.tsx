import { REMINDER_TYPES } from '@hair/core/reminders';
import Info from '@lucide/icons/icons/info';
import { usePlatform } from '../../services/app';
import { useRecords } from '../../services/records';
import { Notice, Screen } from '../../ui';
import { PermissionNotice } from '../../widgets/wash/PermissionNotice';
import { ReminderCard } from './ReminderCard';

export default function RemindersScreen() {
  const { alarms } = usePlatform().notifier;
  const anyOn = useRecords('reminder').some(({ enabled }) => enabled);
  return (
    <Screen title="Reminders">
      <PermissionNotice of="reminders" inUse={anyOn} />
      {!alarms && (
        <Notice
          icon={Info}
          message="A browser can only remind you while this app is open. To be reminded at any time, turn one on and add it to your calendar."
        />
      )}
      {REMINDER_TYPES.map((type) => (
        <ReminderCard key={type} type={type} offerCalendar={!alarms} />
      ))}
    </Screen>
  );
}
