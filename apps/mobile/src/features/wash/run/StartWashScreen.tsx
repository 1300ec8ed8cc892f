import { newId } from '@hair/client';
import { runOf } from '@hair/client/reminders';
import { startRun, washName } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount, useService } from '../../../services/account';
import { useNav } from '../../../services/navigation';
import { alertService } from '../../../services/reminders';
import { useRun } from '../../../services/wash';
import { useClock } from '../../../services/time';
import { Button, ChipChoice, EmptyState, Later, Screen, Section, Text, TextButton } from '../../../ui';
import { PermissionNotice } from '../../../widgets/wash/PermissionNotice';
import { BeforeAWash } from '../../../widgets/insights/BeforeAWash';
import { StepList } from '../steps/StepList';
import { describeStep } from '../words';
import { useAbandon } from './useAbandon';
import { useStartingPoints, type StartingPoint } from './useStartingPoints';

export default function StartWashScreen({ washId }: { washId?: string }) {
  const nav = useNav();
  const account = useAccount();
  const alerts = useService(alertService);
  const clock = useClock();
  const run = useRun();
  const abandon = useAbandon();
  const points = useStartingPoints(washId);
  const [picked, pick] = useState<string>();
  const chosen = points.find(({ value }) => value === picked) ?? points[0];
  const timed = chosen?.plan.stepsDone.some(({ targetMinutes }) => targetMinutes !== null);

  async function start({ plan, template }: StartingPoint) {
    // Asked now, while her hands are dry, and not awaited: the wash starts whatever she answers.
    if (timed) alerts.ask().catch(console.error);
    const routineId = template ? await account.records.create('routine', template) : plan.routineId;
    // Left first, so that this screen is not drawn again for the wash that it has begun.
    nav.replace('WashRun');
    await runOf(account).set(startRun({ ...plan, routineId }, newId(), clock.now()));
  }

  if (run) {
    return (
      <Screen
        title="Start wash day"
        footer={<Button size="large" label="Resume wash day" onPress={() => nav.replace('WashRun')} />}
      >
        <EmptyState
          title={`${washName(run)} is in progress`}
          message="Pick up where you left off, or abandon it to start a new one."
        >
          <TextButton label="Abandon that wash" color="avoid" onPress={() => abandon()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Start wash day"
      action={<TextButton label="Edit routines" onPress={() => nav.navigate('Routines')} />}
      footer={chosen && <Button size="large" label="Start" onPress={() => start(chosen)} />}
    >
      {points.length > 1 && (
        <ChipChoice hideLabel label="Routine" options={points} value={chosen?.value} onChange={pick} />
      )}
      <Later>
        <BeforeAWash />
        {chosen && (
          <Section title={washName(chosen.plan)}>
            <Text color="quiet">{chosen.about}</Text>
            <StepList steps={chosen.plan.stepsDone} describe={describeStep} />
          </Section>
        )}
        {timed && <PermissionNotice of="timers" inUse={false} />}
      </Later>
    </Screen>
  );
}
