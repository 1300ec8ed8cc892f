import { COMMON_STYLES, STYLE_PRESETS, styleKey, summarizeStyles } from '@hair/core/lookbook';
import { matcher, searchable } from '@hair/core/text';
import { useMemo, useState } from 'react';
import { useRecords } from '../../services/records';
import { ChipChoice, Row, Sheet, Stack, TextButton } from '../../ui';

const SHOWN = 6;
const asOptions = (names: readonly string[]) => names.map((name) => ({ value: name, label: name }));

/** Her own most worn styles and the presets, narrowed by what she has typed. */
export function StyleSuggestions({ typed, onPick }: { typed: string; onPick: (name: string) => void }) {
  const styles = useRecords('style');
  const [browsing, setBrowsing] = useState(false);
  const names = useMemo(() => {
    const own = summarizeStyles(styles)
      .sort((a, b) => b.times - a.times)
      .map(({ name }) => name);
    const all = [...own, ...COMMON_STYLES, ...Object.values(STYLE_PRESETS).flat()];
    return [...new Map(all.map((name) => [styleKey(name), name])).values()];
  }, [styles]);

  // Picking one of the first few leaves the others in place.
  const matches = matcher(names.slice(0, SHOWN).includes(typed) ? '' : typed);
  const offered = names.filter((name) => matches(searchable(name))).slice(0, SHOWN);

  function pick(name: string) {
    setBrowsing(false);
    onPick(name);
  }

  return (
    <Stack gap={0}>
      {offered.length > 0 && (
        <ChipChoice
          label="Suggested styles"
          hideLabel
          options={asOptions(offered)}
          value={typed}
          onChange={pick}
        />
      )}
      <Row>
        <TextButton label="See all styles" onPress={() => setBrowsing(true)} />
      </Row>
      {browsing && (
        <Sheet title="Styles" onClose={() => setBrowsing(false)}>
          <Stack gap={20}>
            {Object.entries(STYLE_PRESETS).map(([group, presets]) => (
              <ChipChoice
                key={group}
                label={group}
                options={asOptions(presets)}
                value={typed}
                onChange={pick}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}
