import { useEffect } from 'react';
import type { BarcodeCameraProps, ReaderPorts } from '../../../apps/mobile/src/ports/readers';

function BarcodeCamera({ onReady }: BarcodeCameraProps) {
  useEffect(() => {
    onReady({ hasTorch: true });
  }, []);
  return null;
}

/** A camera that starts, and readers that find nothing. */
export const standInReaders = (): ReaderPorts => ({
  BarcodeCamera,
  readBarcodes: async () => [],
  readText: async () => '',
  findFaces: async () => [],
});
