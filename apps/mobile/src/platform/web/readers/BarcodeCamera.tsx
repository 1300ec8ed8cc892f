import { transfer } from 'comlink';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore, type CSSProperties } from 'react';
import type { BarcodeCameraProps } from '../../../ports/readers';
import { withBarcodeReader } from './workers';

// The torch is in the Image Capture standard, which TypeScript's DOM types leave out.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

const BACK_CAMERA = { video: { facingMode: 'environment', width: 1920, height: 1080 } };
const REST_BETWEEN_FRAMES_MS = 60;
const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function watchVisibility(onChange: () => void) {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** Shows the camera in `video` and scans it. It ends only by rejecting: on abort, or when the camera fails. */
async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onStarted: (track: MediaStreamTrack) => void,
  onCodes: BarcodeCameraProps['onCodes'],
) {
  const stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
  try {
    await withBarcodeReader(async (reader) => {
      video.srcObject = stream;
      await video.play();
      stream.getVideoTracks().forEach(onStarted);
      while (stream.active) {
        const frame = await createImageBitmap(video);
        const seen = await reader.readFrame(transfer(frame, [frame]));
        if (seen.length > 0) onCodes(seen);
        await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_FRAMES_MS));
      }
      throw new Error('The camera stopped.');
    }, signal);
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function BarcodeCamera({ active, torch, onCodes, onReady, onUnavailable }: BarcodeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const visible = useSyncExternalStore(watchVisibility, () => !document.hidden);

  const seen = useEffectEvent(onCodes);
  const unavailable = useEffectEvent(onUnavailable);
  const started = useEffectEvent((track: MediaStreamTrack) => {
    const hasTorch = Boolean(track.getCapabilities().torch);
    setTorchTrack(hasTorch ? track : undefined);
    onReady({ hasTorch });
  });

  useEffect(() => {
    if (!active || !visible || !video.current) return;
    const stop = new AbortController();
    scan(
      video.current,
      stop.signal,
      (track) => started(track),
      (codes) => seen(codes),
    ).catch((error: unknown) => {
      if (stop.signal.aborted) return;
      unavailable(error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing');
    });
    return () => stop.abort();
  }, [active, visible]);

  useEffect(() => {
    // A camera that has just stopped refuses, and its torch is off anyway.
    torchTrack?.applyConstraints({ ...BACK_CAMERA.video, advanced: [{ torch }] }).catch(() => undefined);
  }, [torchTrack, torch]);

  return <video ref={video} style={FILL} muted playsInline aria-hidden />;
}
