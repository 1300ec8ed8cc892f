import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  getCameraDevice,
  useCameraPermission,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeCameraProps } from '../../../ports/readers';
import { barcodeFormats, toSeenCodes } from './barcodes';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The back camera, once she allows it. `useCameraDevice` cannot tell "still looking" from "there is none". */
function useBackCamera(onUnavailable: BarcodeCameraProps['onUnavailable']) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [device, setDevice] = useState<CameraDevice>();
  const unavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    let current = true;
    async function find() {
      if (!hasPermission && !(canRequestPermission && (await requestPermission()))) return 'denied';
      return getCameraDevice(await VisionCamera.createDeviceFactory(), 'back') ?? 'missing';
    }
    void find()
      .catch(() => 'missing' as const)
      .then((found) => {
        if (!current) return;
        if (typeof found === 'string') unavailable(found);
        else setDevice(found);
      });
    return () => {
      current = false;
    };
  }, [hasPermission, canRequestPermission, requestPermission]);

  return device;
}

export function BarcodeCamera({ active, torch, onCodes, onReady, onUnavailable }: BarcodeCameraProps) {
  const device = useBackCamera(onUnavailable);
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [running, setRunning] = useState(false);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned(barcodes) {
      const seen = toSeenCodes(barcodes);
      if (seen.length > 0) onCodes(seen);
    },
    // One frame failed to scan, and the next is on its way.
    onError: () => undefined,
  });
  if (!device) return null;

  const isActive = active && inFront;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Android's default preview is a hole in the window, which ignores rounded corners and transitions.
      implementationMode="compatible"
      device={device}
      outputs={[scanner]}
      isActive={isActive}
      // Setting the torch, even to off, fails on a camera that has none or is not running.
      torchMode={device.hasTorch && running ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={() => {
        if (isActive && !running) onUnavailable('missing');
      }}
    />
  );
}
