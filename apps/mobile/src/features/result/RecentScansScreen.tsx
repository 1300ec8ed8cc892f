import { latestScans, MAX_RECENT_SCANS, scanName } from '@hair/core/shelf';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { useToday } from '../../services/time';
import { Button, EmptyState, ListScreen, Stack, Text } from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { ProductRow } from '../../widgets/products/ProductRow';
import { scanDetail } from './scanDetail';

export default function RecentScansScreen() {
  const nav = useNav();
  const today = useToday();
  const scans = latestScans(useRecords('scan'));
  return (
    <ListScreen
      title="Recent scans"
      items={scans}
      renderItem={(scan) => (
        <ProductRow
          product={{ ...scan, name: scanName(scan) }}
          detail={scanDetail(scan, today)}
          onPress={() => nav.navigate('Result', { id: scan.id })}
        />
      )}
      empty={
        <EmptyState
          title="Nothing checked yet"
          message="Products you check wait here, so you can decide later."
        >
          <Button label="Check a product" onPress={() => nav.popTo('Scan')} />
        </EmptyState>
      }
      end={
        scans.length > 0 ? (
          <Stack>
            <Text variant="small" color="quiet" center>
              Your last {MAX_RECENT_SCANS} checks are kept.
            </Text>
            <Credit catalogIds={scans.map(({ catalogId }) => catalogId)} />
          </Stack>
        ) : undefined
      }
    />
  );
}
