import type { Saved } from '@hair/core/records';
import { filterShelf, MIN_REPORT_PRODUCTS, shelfReport, type Product } from '@hair/core/shelf';
import { count } from '@hair/core/text';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useMemo } from 'react';
import { useLabels, type Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useProfile, useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { usePremium } from '../../services/time';
import { Button, EmptyState, ListRow, Loading, Notice, RowGroup, Screen, Section } from '../../ui';
import { PremiumGate } from '../../widgets/PremiumGate';
import { BalancePicture } from './BalancePicture';
import { FindingCard } from './FindingCard';
import { FINDINGS, UNREADABLE } from './findings';

export default function ReportScreen() {
  return <Screen title="Shelf report">{usePremium() ? <Report /> : <Locked />}</Screen>;
}

function Locked() {
  return (
    <>
      <PremiumGate
        title="See what your shelf adds up to"
        message="Each product can be fine while the lineup is off. With Premium we read all your labels together and say what to change."
      />
      <Section title="What we look for">
        <RowGroup>
          {Object.values(FINDINGS).map(({ title, icon, summary }) => (
            <ListRow key={title} icon={icon} title={title} detail={summary} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function* analyze(products: readonly Saved<Product>[], labels: Labels) {
  const inUse = filterShelf(products, 'in_use');
  for (const product of inUse) yield labels.label(product);
  return shelfReport(inUse, labels.label);
}

function useReport() {
  const products = useRecords('product');
  const labels = useLabels();
  return useSliced(useMemo(() => labels && sliced(analyze(products, labels)), [products, labels]));
}

function Report() {
  const nav = useNav();
  const profile = useProfile();
  const report = useReport();

  if (report === undefined) return <Loading label="Reading your labels" />;
  if (report === null) {
    return (
      <EmptyState
        title="Add more products"
        message={`The report needs at least ${MIN_REPORT_PRODUCTS} products in use.`}
      >
        <Button label="Check a product" onPress={() => nav.navigate('Scan')} />
      </EmptyState>
    );
  }

  const { inUse, findings, unreadable } = report;
  return (
    <>
      <BalancePicture report={report} />
      <Section
        title={findings.length > 0 ? `${count(findings.length, 'thing')} to look at` : 'What we found'}
      >
        {findings.map(({ code, products: involved }) => {
          const { title, icon, explain, advise } = FINDINGS[code];
          return (
            <FindingCard
              key={code}
              title={title}
              icon={icon}
              text={explain(report)}
              advice={advise(profile)}
              products={involved}
            />
          );
        })}
        {findings.length === 0 && unreadable.length < inUse.length && (
          <Notice
            tone="good"
            icon={CircleCheck}
            title="Nothing out of balance"
            message="We looked for protein creep, a lineup with no hold, and buildup with no clarifier."
          />
        )}
        {unreadable.length > 0 && <FindingCard {...UNREADABLE} products={unreadable} />}
      </Section>
    </>
  );
}
