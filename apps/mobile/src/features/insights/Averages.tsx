import {
  formatAverage,
  productAverages,
  routineAverages,
  type Average,
  type ProductAverage,
} from '@hair/core/insights';
import { useMemo } from 'react';
import { useDiary } from '../../services/insights';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { ListRow, RowGroup, Section, Stack, Stars, Text, TextButton } from '../../ui';
import { countRated } from './words';

const FIRST_FEW = 4;

export function AverageRow({ of }: { of: Average | ProductAverage }) {
  const nav = useNav();
  const brand = 'bottles' in of && of.bottles[0]?.brand;
  return (
    <ListRow
      title={of.name}
      detail={[brand, countRated(of.washes)].filter(Boolean).join(' · ')}
      trailing={
        <Stack gap={0} style={{ alignItems: 'flex-end' }}>
          <Text aria-hidden variant="heading">
            {formatAverage(of.washes)}
          </Text>
          <Stars value={of.average} size={12} />
        </Stack>
      }
      onPress={() => nav.navigate('RatedWashes', { id: of.id })}
    />
  );
}

const rowsOf = (averages: Average[]) => (
  <RowGroup>
    {averages.map((each) => (
      <AverageRow key={each.id} of={each} />
    ))}
  </RowGroup>
);

export function Averages() {
  const diary = useDiary();
  const nav = useNav();
  const saved = useRecords('routine');
  const products = useMemo(() => productAverages(diary), [diary]);
  const routines = useMemo(() => routineAverages(diary, saved), [diary, saved]);
  return (
    <>
      {products.length > 0 && (
        <Section
          title="By product"
          action={
            products.length > FIRST_FEW && (
              <TextButton
                label={`All ${products.length} products`}
                onPress={() => nav.navigate('ProductAverages')}
              />
            )
          }
        >
          {rowsOf(products.slice(0, FIRST_FEW))}
        </Section>
      )}
      {routines.length > 0 && <Section title="By routine">{rowsOf(routines)}</Section>}
    </>
  );
}
