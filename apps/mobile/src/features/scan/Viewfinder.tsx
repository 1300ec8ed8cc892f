import { createFrameAgreement } from '@hair/core/barcodes';
import { useIsFocused } from '@react-navigation/native';
import Flashlight from '@lucide/icons/icons/flashlight';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { BarcodeCameraProps } from '../../ports/readers';
import { usePlatform } from '../../services/app';
import { Chip, palettes, radius, Text, themed } from '../../ui';

/** Back from a result, the same bottle is still in front of the lens. */
const SAME_CODE_PAUSE_MS = 3000;

interface Props extends Pick<BarcodeCameraProps, 'onUnavailable'> {
  message: string;
  paused: boolean;
  onCode: (code: string) => void;
}

export function Viewfinder({ message, paused, onCode, onUnavailable }: Props) {
  const styles = useStyles();
  const { BarcodeCamera } = usePlatform().readers;
  const [agreed] = useState(createFrameAgreement);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const active = useIsFocused() && !paused;
  const reported = useRef<string>(null);

  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => (reported.current = null), SAME_CODE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [active]);

  return (
    <View style={styles.window}>
      <BarcodeCamera
        active={active}
        torch={torch}
        onUnavailable={onUnavailable}
        onReady={(camera) => setHasTorch(camera.hasTorch)}
        onCodes={(seen) => {
          const code = agreed(seen);
          if (code === null || code === reported.current) return;
          reported.current = code;
          onCode(code);
        }}
      />
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <Text variant="label" color="onHero" center aria-live="polite">
          {message}
        </Text>
        {hasTorch && (
          <Chip
            role="switch"
            label="Light"
            icon={Flashlight}
            selected={torch}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  window: {
    flexGrow: 1,
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palettes.dark.soft,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
    // A tap goes through to the camera, which focuses there.
    pointerEvents: 'box-none',
  },
  frame: {
    width: '86%',
    maxWidth: 320,
    flexBasis: 150,
    flexShrink: 1,
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.gold,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 800px ${palettes.dark.scrim}`,
  },
}));
