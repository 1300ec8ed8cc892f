import type { Saved } from '@hair/core/records';
import { filterShelf, latestScans, scanName, type Product, type Scan } from '@hair/core/shelf';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLabels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { Button, Card, EmptyState, Icon, Screen, Stack, Text, useTextScale } from '../../ui';
import { CategoryTile } from '../../widgets/products/CategoryDrawing';
import { Credit } from '../../widgets/products/Credit';
import { VerdictBadge } from '../../widgets/products/VerdictBadge';
import { BottlePicker } from './BottlePicker';
import { Comparison } from './Comparison';

export type Candidate = Saved<Product | Scan>;

const MIN_TWO_COLUMNS = 240;

const SIDES = ['first', 'second'] as const;
type Side = (typeof SIDES)[number];

function Slot({ bottle, side, onPress }: { bottle?: Candidate; side: Side; onPress: () => void }) {
  if (!bottle) {
    return (
      <Card onPress={onPress} style={styles.slot}>
        <Icon shape={Plus} color="accent" size={32} />
        <Text variant="label" color="accent" center>
          Pick the {side} product
        </Text>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={styles.slot}>
      <CategoryTile category={bottle.category} />
      <Stack gap={0} style={styles.words}>
        <Text variant="strong" center numberOfLines={4}>
          {bottle.name}
        </Text>
        <Text variant="small" color="quiet" center numberOfLines={2}>
          {bottle.brand}
        </Text>
      </Stack>
      <VerdictBadge bottle={bottle} />
      <Text variant="label" color="accent">
        Change
      </Text>
    </Card>
  );
}

export default function CompareScreen(ids: Partial<Record<Side, string>>) {
  const nav = useNav();
  const labels = useLabels();
  const products = useRecords('product');
  const scans = useRecords('scan');
  // With very large text, two columns would break every other word.
  const stacked = useWindowDimensions().width / useTextScale() < MIN_TWO_COLUMNS;
  const [picking, setPicking] = useState<Side>();

  const candidates = useMemo<Candidate[]>(
    () => [
      ...latestScans(scans).map((scan) => ({ ...scan, name: scanName(scan) })),
      ...filterShelf(products, 'all'),
    ],
    [products, scans],
  );
  const [first, second] = SIDES.map((side) => candidates.find(({ id }) => id === ids[side]));

  if (candidates.length < 2) {
    return (
      <Screen title="Side by side">
        <EmptyState
          title="It takes two"
          message="Check another product, and you can see which suits your hair better."
        >
          <Button label="Check a product" onPress={() => nav.popTo('Scan')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Side by side">
      <Stack style={!stacked && styles.columns}>
        {SIDES.map((side) => (
          <Stack key={side} grow={!stacked}>
            <Slot side={side} bottle={{ first, second }[side]} onPress={() => setPicking(side)} />
          </Stack>
        ))}
      </Stack>
      {first && second ? (
        labels && <Comparison first={first} second={second} labels={labels} stacked={stacked} />
      ) : (
        <Text color="quiet" center>
          Pick any two from your shelf or your recent scans.
        </Text>
      )}
      <Credit catalogIds={[first?.catalogId, second?.catalogId]} />
      {picking && (
        <BottlePicker
          candidates={candidates.filter((each) => each !== first && each !== second)}
          onClose={() => setPicking(undefined)}
          onPick={(id) => {
            nav.setParams({ [picking]: id });
            setPicking(undefined);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  slot: { flexGrow: 1, minHeight: 176, alignItems: 'center', justifyContent: 'center', padding: 12 },
  words: { flexGrow: 1, alignSelf: 'stretch' },
});
