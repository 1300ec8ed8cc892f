import { labelFormSchema } from '@hair/core/shelf';
import Clock from '@lucide/icons/icons/clock';
import Search from '@lucide/icons/icons/search';
import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocalValue } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { FormButton, Row, Screen, TextButton } from '../../ui';
import type { Input } from '../../widgets/products/entry/ListText';
import { useListEntry } from '../../widgets/products/entry/useListEntry';
import { useSaveScan } from '../../widgets/products/useSaveScan';
import type { ScanMode } from '.';
import { BarcodeMode } from './BarcodeMode';
import { LabelMode, PhotoButtons } from './LabelMode';
import { isMode, ModeSwitch } from './ModeSwitch';
import { PasteMode, Suggestions, TypeMode } from './textModes';
import { TypedBarcode } from './TypedBarcode';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useReadAhead } from './useReadAhead';

/** One list serves the photo, paste and type modes, so switching between them loses nothing. */
const useListForm = () => useZodForm(labelFormSchema, { ingredientText: '' });

export default function ScanScreen({ mode }: { mode?: ScanMode }) {
  return <Scanner linked={mode} form={useListForm()} />;
}

interface Props {
  linked?: ScanMode;
  form: ReturnType<typeof useListForm>;
}

const Scanner = memo(function Scanner({ linked, form }: Props) {
  const nav = useNav();
  const saveScan = useSaveScan();
  const lookup = useBarcodeLookup();
  const [remembered, remember] = useLocalValue<ScanMode>('scan.mode');
  const [mode, setMode] = useState([linked, remembered].find(isMode) ?? 'label');
  const entry = useListEntry(form.control);
  useReadAhead(entry.text);
  const input = useRef<Input>(null);

  const [last, setLast] = useState<{ id: string; text: string }>();
  const checked = useRecord('scan', last?.id);
  useLeaveGuard(entry.reading || !['', last?.text].includes(entry.text.trim()));

  // Back from the result finds her text as she left it. Discard makes way for the next product.
  const discarded = checked ? undefined : last?.text;
  const { getValues, reset } = form;
  useEffect(() => {
    if (getValues('ingredientText').trim() === discarded) reset();
  }, [discarded, getValues, reset]);

  function showResult(id: string) {
    nav.navigate('Result', { id });
    // Any sooner, and a browser restyles this screen before it draws the verdict.
    setTimeout(() => Keyboard.dismiss());
  }

  const check = submitter(form, async ({ ingredientText }) => {
    const corrections = checked?.corrections.filter(({ text }) => ingredientText.includes(text));
    try {
      setLast({
        id: await saveScan({ ingredientText, corrections }, mode, showResult),
        text: ingredientText,
      });
    } catch (error) {
      // The result has gone with the scan. Her text is here, and so is the reason.
      nav.popTo('Scan', undefined, { merge: true });
      throw error;
    }
  });

  function choose(next: ScanMode) {
    setMode(next);
    return remember(next);
  }

  const otherWays = (
    <>
      <TextButton label="Paste the list" onPress={() => choose('paste')} />
      <TextButton label="Type the list" onPress={() => choose('type')} />
    </>
  );
  const checkButton = (
    <FormButton control={form.control} label="Check ingredients" onPress={entry.onceRead(check)} />
  );

  const { body, footer } = {
    barcode: {
      body: <BarcodeMode lookup={lookup} otherWays={otherWays} />,
      footer: <TypedBarcode lookup={lookup} />,
    },
    label: {
      body: <LabelMode entry={entry} otherWays={otherWays} />,
      footer: entry.text === '' ? <PhotoButtons entry={entry} /> : checkButton,
    },
    paste: { body: <PasteMode entry={entry} />, footer: checkButton },
    type: {
      body: <TypeMode entry={entry} inputRef={input} />,
      footer: (
        <>
          <Suggestions entry={entry} inputRef={input} />
          {checkButton}
        </>
      ),
    },
  }[mode];

  return (
    <Screen
      title="Check a product"
      footer={footer}
      action={
        <Row wrap gap={0} style={{ columnGap: 20, flexShrink: 1 }}>
          <TextButton label="Find by name" icon={Search} onPress={() => nav.navigate('FindProduct')} />
          <TextButton
            label="Recent"
            aria-label="Recent scans"
            icon={Clock}
            onPress={() => nav.navigate('RecentScans')}
          />
        </Row>
      }
    >
      <ModeSwitch value={mode} onChange={choose} />
      {body}
      {entry.editor}
    </Screen>
  );
});
