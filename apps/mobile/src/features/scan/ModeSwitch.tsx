import Camera from '@lucide/icons/icons/camera';
import ClipboardPaste from '@lucide/icons/icons/clipboard-paste';
import Keyboard from '@lucide/icons/icons/keyboard';
import ScanBarcode from '@lucide/icons/icons/scan-barcode';
import { Icon, Press, radius, Row, Text, themed, useLargeText, type IconShape } from '../../ui';
import type { ScanMode } from '.';

const MODES: { mode: ScanMode; label: string; icon: IconShape }[] = [
  { mode: 'barcode', label: 'Barcode', icon: ScanBarcode },
  { mode: 'label', label: 'Label photo', icon: Camera },
  { mode: 'paste', label: 'Paste', icon: ClipboardPaste },
  { mode: 'type', label: 'Type', icon: Keyboard },
];

export const isMode = (value: unknown): value is ScanMode => MODES.some(({ mode }) => mode === value);

export function ModeSwitch({ value, onChange }: { value: ScanMode; onChange: (mode: ScanMode) => unknown }) {
  const styles = useStyles();
  const inPairs = useLargeText();
  return (
    <Row wrap gap={0} role="radiogroup" aria-label="How to read it" style={styles.track}>
      {MODES.map(({ mode, label, icon }) => {
        const chosen = mode === value;
        const ink = chosen ? 'onPrimary' : 'text';
        return (
          <Press
            key={mode}
            role="radio"
            aria-checked={chosen}
            style={[styles.mode, inPairs && styles.half, chosen && styles.chosen]}
            onPress={() => onChange(mode)}
          >
            <Icon shape={icon} color={ink} />
            <Text variant="label" color={ink} center>
              {label}
            </Text>
          </Press>
        );
      })}
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  track: { padding: 4, borderRadius: radius.card, backgroundColor: colors.soft },
  mode: { flexGrow: 1, alignItems: 'center', gap: 2, minWidth: 56, padding: 8, borderRadius: radius.small },
  half: { width: '50%' },
  chosen: { backgroundColor: colors.primary },
}));
