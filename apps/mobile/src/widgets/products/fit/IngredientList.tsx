import { itemName, type Fit, type Flag } from '@hair/core/fit';
import type { Label, LabelItem } from '@hair/core/labels';
import { LEADING_POSITIONS } from '@hair/core/shelf';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Pencil from '@lucide/icons/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, Press, Row, RowGroup, Section, Stack, Text } from '../../../ui';
import { useFirstFew } from '../useFirstFew';
import type { Correcting } from './CorrectItem';
import { FlagBadge } from './FlagBadge';
import { IngredientSheet } from './IngredientSheet';

const isInDoubt = ({ match }: LabelItem) => match !== 'exact' && match !== 'corrected';

function detailOf(item: LabelItem): string | undefined {
  switch (item.match) {
    case 'exact':
      return item.ingredient?.everydayName ? item.ingredient.inciName : undefined;
    case 'corrected':
      return `You corrected “${item.text}”`;
    case 'guess':
      return `Read as ${itemName(item)}`;
    case 'class':
      return 'Not in our list, judged by its name';
    case 'unknown':
      return 'Unknown';
  }
}

function ItemRow({ item, flag, onPress }: { item: LabelItem; flag?: Flag; onPress: () => void }) {
  const doubt = isInDoubt(item);
  const detail = detailOf(item);
  return (
    <Press onPress={onPress} style={styles.row}>
      <Text variant="label" color="quiet" style={styles.position}>
        {item.position}
      </Text>
      <Row grow wrap gap={4}>
        <Stack grow gap={0} style={styles.name}>
          <Text numberOfLines={4}>{doubt ? item.text : itemName(item)}</Text>
          {detail !== undefined && (
            <Text variant="small" color={doubt ? 'accent' : 'quiet'}>
              {detail}
            </Text>
          )}
        </Stack>
        {flag && <FlagBadge flag={flag} />}
      </Row>
      {doubt && <Icon shape={Pencil} color="accent" size={16} />}
    </Press>
  );
}

interface Props extends Correcting {
  label: Label;
  fit: Fit;
  /** Beside the heading. */
  action?: ReactNode;
}

/** The whole label in its own order. An item opens to say what it does, and to be disliked or corrected. */
export function IngredientList({ label, fit, action, ...correcting }: Props) {
  const { shown, hidden, lastPage, showMore } = useFirstFew(label.items, LEADING_POSITIONS);
  const [openIndex, setOpenIndex] = useState(-1);
  const open = label.items[openIndex];
  const flagsOn = (item: LabelItem) => fit.flags.filter((flag) => flag.item === item);
  const doubts = hidden.filter(isInDoubt).length;
  if (shown.length === 0) return action;
  return (
    <Section title="On the label" action={action}>
      <RowGroup>
        {shown.map((item, index) => (
          <ItemRow key={index} item={item} flag={flagsOn(item).at(-1)} onPress={() => setOpenIndex(index)} />
        ))}
        {hidden.length > 0 && (
          <ListRow
            title={lastPage ? `All ${label.items.length} ingredients` : `More ingredients (${hidden.length})`}
            detail={doubts > 0 ? `${doubts} more could use a second look` : undefined}
            trailing={<Icon shape={ChevronDown} color="quiet" />}
            onPress={showMore}
          />
        )}
      </RowGroup>
      {open && (
        <IngredientSheet item={open} flags={flagsOn(open)} onClose={() => setOpenIndex(-1)} {...correcting} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingVertical: 8 },
  position: { minWidth: 20, flexShrink: 0 },
  name: { minWidth: '50%' },
});
