import { formatTimeOfDay } from '@hair/core/calendar';
import type { Style } from '@hair/core/lookbook';
import { useReminderSwitch } from '../../services/reminders';
import { useToday } from '../../services/time';
import { PickerField, RowGroup, Stack, SwitchRow } from '../../ui';
import { PermissionNotice } from '../../widgets/wash/PermissionNotice';

interface Props extends Pick<Style, 'plannedTakedownDate' | 'pausesWashDay'> {
  error?: string;
  onPlan: (day: string | null) => void;
  onPause: (paused: boolean) => void;
}

export function TakedownPlan({ plannedTakedownDate, pausesWashDay, error, onPlan, onPause }: Props) {
  const today = useToday();
  const reminder = useReminderSwitch('takedown');
  return (
    <Stack>
      <PickerField
        mode="date"
        label="Planned takedown"
        hint="Optional. Get a reminder, and pause wash days until then."
        min={today}
        value={plannedTakedownDate}
        onChange={onPlan}
        onClear={() => onPlan(null)}
        error={error}
      />
      {plannedTakedownDate !== null && (
        <RowGroup>
          <SwitchRow
            title="Remind me that day"
            detail={`At ${formatTimeOfDay(reminder.time)}`}
            value={reminder.enabled}
            onChange={reminder.setEnabled}
          />
          <SwitchRow
            title="Pause wash days until then"
            detail="No wash reminders, and nothing reads as overdue"
            value={pausesWashDay}
            onChange={onPause}
          />
        </RowGroup>
      )}
      {plannedTakedownDate !== null && reminder.enabled && <PermissionNotice of="reminders" inUse />}
    </Stack>
  );
}
