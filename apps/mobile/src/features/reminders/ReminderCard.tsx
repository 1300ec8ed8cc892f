import { readFacts } from '@hair/client/reminders';
import { dayOf, formatNearDay, formatTimeOfDay } from '@hair/core/calendar';
import type { ReminderType } from '@hair/core/reminders';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import { useAccount, useService } from '../../services/account';
import { useObserved, usePlatform } from '../../services/app';
import { alertService, useReminderSwitch } from '../../services/reminders';
import { useToday } from '../../services/time';
import { Card, PickerField, Row, SwitchRow, Text, TextButton, useFeedback } from '../../ui';

/** `idle` is for when the reminder is on and has nothing to wait for. */
const WORDS: Record<ReminderType, { title: string; detail: string; idle: string }> = {
  wash_day: {
    title: 'Wash day',
    detail: 'On the day your next wash is due',
    idle: 'Finish or log a wash to set the next one.',
  },
  progress_photo: { title: 'Progress photo', detail: 'Monthly, counted from your last entry', idle: '' },
  habit: {
    title: 'Habits',
    detail: 'On days with a habit still to check off',
    idle: 'Starts once you have a habit going.',
  },
  takedown: {
    title: 'Takedown',
    detail: 'On the day you plan to take a style down',
    idle: 'Starts once you plan a takedown in your lookbook.',
  },
};

export function ReminderCard({ type, offerCalendar }: { type: ReminderType; offerCalendar: boolean }) {
  const account = useAccount();
  const { device } = usePlatform();
  const { fail } = useFeedback();
  const today = useToday();
  const { enabled, time, setEnabled, setTime } = useReminderSwitch(type);
  const next = useObserved(useService(alertService).upcoming).find(({ subject }) => subject.topic === type);
  const { title, detail, idle } = WORDS[type];

  async function addToCalendar() {
    const { calendarFile } = await import('./calendarFile');
    await device.shareFile(calendarFile(type, time, readFacts(account, today), today));
  }

  return (
    <Card role="group" aria-label={`${title} reminder`} style={{ gap: 0, paddingVertical: 4 }}>
      <SwitchRow title={title} detail={detail} value={enabled} onChange={setEnabled} />
      {enabled && (
        <>
          <PickerField
            hideLabel
            mode="time"
            label={`${title} time`}
            value={time}
            onChange={(picked) => void setTime(picked).catch(fail)}
          />
          <Row spread wrap gap={0}>
            <Text variant="small" color="quiet" style={{ paddingVertical: 12 }}>
              {next ? `Next: ${formatNearDay(dayOf(next.at), today)}, ${formatTimeOfDay(time)}` : idle}
            </Text>
            {next && offerCalendar && (
              <TextButton label="Add to calendar" icon={CalendarPlus} onPress={addToCalendar} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
