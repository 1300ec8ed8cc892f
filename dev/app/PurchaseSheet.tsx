import { PLAN_NAMES, priceWithPeriod, TRIAL_DAYS } from '@hair/core/premium';
import { useState } from 'react';
import { Button, ListRow, Notice, Row, RowGroup, Sheet, SwitchRow } from '../../apps/mobile/src/ui';
import type { Checkout } from './simulatedStore';

export function PurchaseSheet({ plan, price, trial, answer }: Checkout) {
  const [renews, setRenews] = useState(true);
  const cancel = () => answer({ choice: 'cancel' });
  return (
    <Sheet
      title="Simulated store"
      onClose={cancel}
      footer={
        <>
          <Button label="Buy" onPress={() => answer({ choice: 'buy', renews })} />
          <Row wrap gap={8}>
            <Button grow label="Decline" variant="danger" onPress={() => answer({ choice: 'decline' })} />
            <Button grow label="Cancel" variant="soft" onPress={cancel} />
          </Row>
        </>
      }
    >
      <Notice tone="caution" message="This stands in for a store’s purchase sheet. No money moves." />
      <RowGroup>
        <ListRow
          title={`Premium · ${PLAN_NAMES[plan]}`}
          detail={`${trial ? `${TRIAL_DAYS} days free, then ` : ''}${priceWithPeriod(plan, price)}`}
        />
        {plan !== 'lifetime' && (
          <SwitchRow
            title="Keep renewing"
            detail="Turn this off to let it lapse after the first period."
            value={renews}
            onChange={setRenews}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
