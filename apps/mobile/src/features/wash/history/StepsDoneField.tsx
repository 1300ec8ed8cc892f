import { MAX_STEPS, type WashStep } from '@hair/core/wash';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { CheckRow, Field, Row, RowGroup, Stack, TextButton, useTextScale } from '../../../ui';
import { ProductsSheet } from '../steps/ProductsSheet';
import { StepSheet } from '../steps/StepSheet';
import { productNames } from '../words';

export function StepsDoneField({
  value,
  onChange,
}: {
  value: WashStep[];
  onChange: (steps: WashStep[]) => void;
}) {
  const textScale = useTextScale();
  const [adding, setAdding] = useState(false);
  const [choosingAt, chooseAt] = useState(-1);
  const choosing = value[choosingAt];
  const change = (index: number, changes: Partial<WashStep>) =>
    onChange(value.map((step, at) => (at === index ? { ...step, ...changes } : step)));

  return (
    <Field label="Steps you did">
      <RowGroup>
        {value.map(({ title, status, products }, index) => (
          <Row key={index} wrap gap={0}>
            <Stack grow style={{ minWidth: 120 * textScale }}>
              <CheckRow
                title={title}
                detail={status === 'done' ? productNames(products) : undefined}
                value={status === 'done'}
                onChange={(done) => change(index, { status: done ? 'done' : 'skipped' })}
              />
            </Stack>
            {status === 'done' && (
              <TextButton
                label="Products"
                aria-label={`Products for ${title}`}
                onPress={() => chooseAt(index)}
              />
            )}
          </Row>
        ))}
        {value.length < MAX_STEPS && (
          <TextButton label="Add step" icon={Plus} onPress={() => setAdding(true)} />
        )}
      </RowGroup>
      {adding && (
        <StepSheet
          onSave={(draft) => onChange([...value, { ...draft, stepId: null, status: 'done' }])}
          onClose={() => setAdding(false)}
        />
      )}
      {choosing && (
        <ProductsSheet
          step={choosing}
          onChange={(products) => change(choosingAt, { products })}
          onClose={() => chooseAt(-1)}
        />
      )}
    </Field>
  );
}
