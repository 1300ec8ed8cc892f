import Clock from '@lucide/icons/icons/clock';
import Columns2 from '@lucide/icons/icons/columns-2';
import Plus from '@lucide/icons/icons/plus';
import { memo } from 'react';
import { useNav } from '../../services/navigation';
import { Row, TextButton } from '../../ui';

export const ShelfLinks = memo(function ShelfLinks({ stocked }: { stocked: boolean }) {
  const nav = useNav();
  return (
    <Row wrap gap={0} style={{ columnGap: 16, marginVertical: -8 }}>
      <TextButton label="Add by name" icon={Plus} onPress={() => nav.navigate('AddProduct')} />
      <TextButton
        label="Recent"
        aria-label="Recent scans"
        icon={Clock}
        onPress={() => nav.navigate('RecentScans')}
      />
      {stocked && (
        <TextButton label="Compare" icon={Columns2} onPress={() => nav.navigate('CompareProducts')} />
      )}
    </Row>
  );
});
