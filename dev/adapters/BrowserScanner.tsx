import { useEffect, useEffectEvent, useRef } from 'react';
import type { ChangeEvent } from 'react';

import type { ScannerProps } from '../../src/platform/scanner';
import { useScanFilter } from '../../src/platform/useScanFilter';
import { decodeQrCode } from './decode-qr-code';
import { createElement, showSystemBanner } from './system-ui';

const FRAME_INTERVAL_MS = 250;

/** Streams the webcam into `video` and returns a function that stops it. */
function startWebcam(video: HTMLVideoElement): () => void {
  // Without a webcam the image picker remains, so a refusal is not an error.
  const stream = navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment' } })
    .then(result => (video.srcObject = result))
    .catch(() => null);
  return async () => (await stream)?.getTracks().forEach(track => track.stop());
}

export function BrowserScanner(props: ScannerProps) {
  const { isActive, isTorchOn, onScan } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportFrame = useEffectEvent(useScanFilter(onScan));
  const reportCamera = useEffectEvent(() =>
    localStorage.getItem('preview.camera') === 'missing'
      ? props.onUnavailable()
      : props.onReady({ hasTorch: true }),
  );

  useEffect(() => reportCamera(), []);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || video === null) {
      return;
    }
    const stopWebcam = startWebcam(video);
    const timer = setInterval(async () => {
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        reportFrame([await decodeQrCode(video)]);
      }
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWebcam();
    };
  }, [isActive]);

  async function scanImage({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    const text = file && (await decodeQrCode(file).catch(() => undefined));
    target.value = '';
    if (text) {
      onScan(text);
    } else {
      const content = createElement('p', {}, 'No QR code in this image');
      showSystemBanner({ source: 'Camera', content });
    }
  }

  return (
    <label className="browser-scanner" data-torch={isTorchOn}>
      <video ref={videoRef} autoPlay muted playsInline />
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        title="Choose an image of a QR code"
        onChange={scanImage}
      />
    </label>
  );
}
