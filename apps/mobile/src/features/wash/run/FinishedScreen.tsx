import { formatDay, formatWeekday } from '@hair/core/calendar';
import type { Saved } from '@hair/core/records';
import { washSchema, type Wash } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { changedFields, submitter, useLeaveGuard, useZodForm } from '../../../services/forms';
import { useReturnToTab } from '../../../services/navigation';
import { useRecord } from '../../../services/records';
import { useReminderSwitch } from '../../../services/reminders';
import { useToday } from '../../../services/time';
import { useNextWash } from '../../../services/wash';
import {
  Card,
  Coil,
  FormButton,
  FormText,
  RatingInput,
  Row,
  RowGroup,
  Screen,
  Stack,
  SwitchRow,
  Text,
} from '../../../ui';
import { Missing } from '../../../widgets/Missing';
import { PermissionNotice } from '../../../widgets/wash/PermissionNotice';
import { describeWash } from '../words';
import { KeepChanges } from './KeepChanges';
import { TapCover } from './TapCover';

const noteSchema = washSchema.pick({ note: true });

/** The wash is saved already. Everything here is optional. */
export default function FinishedScreen({ id }: { id: string }) {
  const wash = useRecord('wash', id);
  return wash ? <Finished wash={wash} /> : <Missing what="wash day" />;
}

function Finished({ wash }: { wash: Saved<Wash> }) {
  const returnToTab = useReturnToTab();
  const { records } = useAccount();
  const today = useToday();
  const reminder = useReminderSwitch('wash_day');
  const next = useNextWash(today);
  const [opened] = useState({ note: wash.note });
  const form = useZodForm(noteSchema, opened);
  const release = useLeaveGuard(form.formState.isDirty);

  const done = submitter(form, async (values) => {
    await records.update('wash', wash.id, changedFields(opened, values));
    release();
    returnToTab('Today');
  });

  return (
    <Screen
      footer={
        <TapCover>
          <FormButton control={form.control} label="Done" onPress={done} />
        </TapCover>
      }
    >
      <Card hero>
        <Row>
          <Stack grow gap={4}>
            <Text variant="label" color="gold">
              Saved
            </Text>
            <Text variant="title" color="onHero" level={1}>
              Wash day done
            </Text>
            <Text variant="small" color="onHero">
              {describeWash(wash)}
            </Text>
          </Stack>
          <Coil height={84} color="gold" />
        </Row>
      </Card>
      <Card>
        <RatingInput
          label="How did it turn out?"
          value={wash.result}
          onChange={(result) => records.update('wash', wash.id, { result })}
        />
        <Text variant="small" color="quiet">
          Too soon to tell? We’ll ask again when it’s dry.
        </Text>
      </Card>
      <FormText
        control={form.control}
        name="note"
        label="Note"
        placeholder="Anything to remember for next time"
        lines={3}
      />
      <KeepChanges wash={wash} />
      {next && next.date > today && (
        <RowGroup>
          <SwitchRow
            title="Remind me next wash day"
            detail={`${formatWeekday(next.date)}, ${formatDay(next.date, today)}`}
            value={reminder.enabled}
            onChange={reminder.setEnabled}
          />
        </RowGroup>
      )}
      {reminder.enabled && <PermissionNotice of="reminders" inUse />}
    </Screen>
  );
}
