import { newId } from '@hair/client';
import { runOf } from '@hair/client/reminders';
import {
  applyMove,
  currentStep,
  EXTRA_MINUTES,
  isDoubleTap,
  MAX_STEPS,
  stepTimer,
  washName,
  type Move,
  type Run,
} from '@hair/core/wash';
import { useFocusEffect } from '@react-navigation/native';
import Plus from '@lucide/icons/icons/plus';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../services/account';
import { usePlatform } from '../../../services/app';
import { useNav } from '../../../services/navigation';
import { useRun } from '../../../services/wash';
import { useClock } from '../../../services/time';
import {
  Button,
  EmptyState,
  ProgressBar,
  Row,
  Screen,
  Segments,
  Stack,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
  useLargeText,
} from '../../../ui';
import { PermissionNotice } from '../../../widgets/wash/PermissionNotice';
import { ProductsSheet } from '../steps/ProductsSheet';
import { StepSheet } from '../steps/StepSheet';
import { StepButtons, tappedAt, UndoButton } from './RunButtons';
import { StepProducts } from './StepProducts';
import { StepTimer, TimeSoFar } from './StepTimer';
import { TapCover } from './TapCover';
import { useAbandon } from './useAbandon';
import { useFinish } from './useFinish';

/** More than this and the dashes are too small to see. */
const MAX_SEGMENTS = 16;

export default function RunScreen() {
  const nav = useNav();
  const run = useRun();
  if (run) return <Running run={run} />;
  return (
    <Screen
      title="Wash day"
      footer={<Button label="Start wash day" onPress={() => nav.replace('StartWash')} />}
    >
      <EmptyState title="No wash in progress" message="Start one and we’ll take it a step at a time." />
    </Screen>
  );
}

function Running({ run }: { run: Run }) {
  const stored = runOf(useAccount());
  const clock = useClock();
  const goBack = useGoBack();
  const abandon = useAbandon();
  const { device } = usePlatform();
  const { fail, toast } = useFeedback();
  const { finish, lengthSheet } = useFinish();
  const [sheet, setSheet] = useState<'step' | 'products'>();
  // Start, and the buttons of every sheet and question, lie right over Next.
  const [revealedAt, setRevealedAt] = useState(() => clock.now());
  const reveal = () => setRevealedAt(clock.now());
  // The whole footer would hide the timer.
  const largeText = useLargeText();
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));

  const { stepsDone: steps, position } = run;
  const [step, upNext] = [currentStep(run), steps[position + 1]];
  const timed = stepTimer(run) !== undefined;

  // Reads the stored run, because a second tap can land before the first is drawn.
  function move(made: Move) {
    const latest = stored.get();
    if (latest) stored.set(applyMove(latest, made, clock.now())).catch(fail);
  }

  async function finishLastStep() {
    const now = clock.now();
    if (!isDoubleTap(run, 'next', now)) await finish(applyMove(run, { type: 'next' }, now));
  }

  function closeSheet() {
    setSheet(undefined);
    reveal();
  }

  const addStep = () =>
    steps.length < MAX_STEPS ? setSheet('step') : toast(`A wash can have up to ${MAX_STEPS} steps.`);
  const stepButtons = <StepButtons run={run} onMove={move} onAdd={addStep} />;

  return (
    <Screen
      action={
        <>
          <UndoButton run={run} onMove={move} />
          <TimeSoFar run={run} />
        </>
      }
      footer={
        <>
          {!largeText && stepButtons}
          <TapCover tappedAt={Math.max(tappedAt(run, 'next'), revealedAt)}>
            {upNext ? (
              <Button
                size="large"
                label={largeText ? 'Next step' : `Next: ${upNext.title}`}
                onPress={() => move({ type: 'next' })}
              />
            ) : (
              <Button size="large" label="Finish wash day" onPress={finishLastStep} />
            )}
          </TapCover>
        </>
      }
    >
      {steps.length > MAX_SEGMENTS ? (
        <ProgressBar label="Steps" fraction={(position + 1) / steps.length} />
      ) : (
        <Segments filled={steps.map((_step, index) => index <= position)} />
      )}
      <Stack gap={0} aria-live="polite" style={styles.heading}>
        <Text variant="small" color="quiet" center>
          {washName(run)}
          {step && ` · Step ${position + 1} of ${steps.length}`}
        </Text>
        <Text variant={step && step.title.length <= 16 ? 'display' : 'title'} level={1} center>
          {step?.title ?? 'No steps left'}
        </Text>
      </Stack>
      {step ? (
        <>
          <Stack gap={0}>
            <StepTimer run={run} />
            <Row wrap gap={8} style={styles.links}>
              <TextButton
                label="Restart timer"
                icon={RotateCcw}
                color="quiet"
                onPress={() => move({ type: 'restart' })}
              />
              {timed && (
                <TextButton
                  label={`${EXTRA_MINUTES} more minutes`}
                  icon={Plus}
                  color="quiet"
                  onPress={() => move({ type: 'extend' })}
                />
              )}
            </Row>
          </Stack>
          <StepProducts products={step.products} onPress={() => setSheet('products')} />
        </>
      ) : (
        <EmptyState title="Ready when you are" message="Finish to save this wash day, or add another step." />
      )}
      {largeText && stepButtons}
      {timed && <PermissionNotice of="timers" inUse />}
      <Row wrap gap={8} style={[styles.links, styles.end]}>
        {upNext && <TextButton label="Finish early" color="quiet" onPress={() => finish(run).then(reveal)} />}
        <TextButton label="Abandon" color="quiet" onPress={() => abandon(goBack).then(reveal)} />
      </Row>
      {sheet === 'step' && (
        <StepSheet
          onSave={(draft) => move({ type: 'add', step: { ...draft, stepId: newId() } })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'products' && step && (
        <ProductsSheet
          step={step}
          onChange={(products) => move({ type: 'products', products })}
          onClose={closeSheet}
        />
      )}
      {lengthSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 8 },
  links: { justifyContent: 'space-evenly' },
  end: { marginTop: 'auto' },
});
