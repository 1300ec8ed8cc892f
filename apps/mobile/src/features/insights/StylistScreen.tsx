import { stylistSummary, summaryText, type SummaryPart } from '@hair/core/insights';
import Share from '@lucide/icons/icons/share';
import { useState } from 'react';
import { usePlatform } from '../../services/app';
import { useGrowthEntries } from '../../services/growth';
import { useFindings } from '../../services/insights';
import { useReader } from '../../services/reader';
import { useProfile, useRecords } from '../../services/records';
import { useToday } from '../../services/time';
import { Button, CheckRow, Loading, RowGroup, Screen, toggled, useFeedback } from '../../ui';

function useSummary(): SummaryPart[] | undefined {
  const facts = {
    profile: useProfile(),
    shelf: useRecords('product'),
    routines: useRecords('routine'),
    washes: useRecords('wash'),
    growth: useGrowthEntries().open,
  };
  const patterns = useFindings()?.patterns;
  const ingredient = useReader()?.ingredient;
  const today = useToday();
  return patterns && ingredient && stylistSummary({ ...facts, patterns, ingredient }, today);
}

export default function StylistScreen() {
  const { device } = usePlatform();
  const { toast } = useFeedback();
  const parts = useSummary();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = parts?.filter(({ title }) => !leftOut.includes(title)) ?? [];

  async function share() {
    if ((await device.shareText(summaryText(chosen))) === 'copied') toast('Copied. Paste it into a message.');
  }

  return (
    <Screen
      title="For your stylist"
      subtitle="A short text to send before your appointment. Uncheck anything you’d rather keep to yourself."
      footer={<Button label="Share as text" icon={Share} disabled={chosen.length === 0} onPress={share} />}
    >
      {parts ? (
        <RowGroup>
          {parts.map(({ title, lines }) => (
            <CheckRow
              key={title}
              title={title}
              detail={lines.join('\n')}
              value={!leftOut.includes(title)}
              onChange={() => setLeftOut(toggled(leftOut, title))}
            />
          ))}
        </RowGroup>
      ) : (
        <Loading label="Writing your summary" />
      )}
    </Screen>
  );
}
