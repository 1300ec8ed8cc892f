import { currentStep, type Move, type Run, type Undoable } from '@hair/core/wash';
import Undo2 from '@lucide/icons/icons/undo-2';
import { StyleSheet } from 'react-native';
import { Button, Row, TextButton } from '../../../ui';
import { TapCover } from './TapCover';

const UNDO: Record<Undoable, string> = {
  next: 'Undo next',
  skip: 'Undo skip',
  remove: 'Undo remove',
  add: 'Undo add',
  products: 'Undo change',
  restart: 'Undo restart',
  extend: 'Undo extra time',
};

const PASSES = [
  { type: 'skip', label: 'Skip' },
  { type: 'remove', label: 'Remove' },
] as const;

interface Props {
  run: Run;
  onMove: (move: Move) => void;
}

export const tappedAt = ({ lastMove }: Run, type: Move['type']): number =>
  lastMove.type === type ? lastMove.at : 0;

export function StepButtons({ run, onMove, onAdd }: Props & { onAdd: () => void }) {
  return (
    <Row wrap gap={8}>
      {PASSES.map(({ type, label }) => (
        <TapCover key={type} tappedAt={tappedAt(run, type)} style={styles.third}>
          <Button
            variant="soft"
            label={label}
            disabled={!currentStep(run)}
            onPress={() => onMove({ type })}
            style={styles.large}
          />
        </TapCover>
      ))}
      <Button variant="soft" label="Add step" onPress={onAdd} style={[styles.third, styles.large]} />
    </Row>
  );
}

export function UndoButton({ run, onMove }: Props) {
  const last = run.past.at(-1);
  return (
    <TapCover tappedAt={tappedAt(run, 'undo')}>
      <TextButton
        label="Undo"
        aria-label={last && UNDO[last.left]}
        icon={Undo2}
        disabled={!last}
        onPress={() => onMove({ type: 'undo' })}
        style={styles.undo}
      />
    </TapCover>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%' },
  undo: { paddingHorizontal: 12 },
  large: { minHeight: 56, paddingHorizontal: 8 },
});
