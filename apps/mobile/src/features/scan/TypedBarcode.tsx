import { barcodeSchema } from '@hair/core/barcodes';
import * as z from 'zod';
import { submitter, useZodForm } from '../../services/forms';
import { Button, FieldError, FormText, Row, Stack } from '../../ui';
import type { BarcodeLookup } from './useBarcodeLookup';

const schema = z.object({ barcode: barcodeSchema });

export function TypedBarcode({ lookup }: { lookup: BarcodeLookup }) {
  const form = useZodForm(schema, { barcode: '' });
  const submit = submitter(form, ({ barcode }) => lookup.open(barcode));
  const { errors } = form.formState;
  return (
    <>
      <Row wrap gap={8}>
        <Stack grow style={{ minWidth: '55%' }}>
          <FormText
            hideLabel
            control={form.control}
            name="barcode"
            label="Barcode digits"
            placeholder="Or type the digits"
            inputMode="numeric"
            autoComplete="off"
            error={undefined}
            onDone={submit}
          />
        </Stack>
        <Button label="Look up" busy={lookup.busy} onPress={submit} />
      </Row>
      <FieldError message={(errors.barcode ?? errors.root)?.message} />
    </>
  );
}
