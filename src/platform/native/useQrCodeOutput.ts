import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would rebuild the output on each render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** The iOS implementation, on AVFoundation. Android has a file of its own. */
export function useQrCodeOutput(
  onFrame: (texts: (string | undefined)[]) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onFrame(objects.filter(isScannedCode).map(code => code.value)),
  });
}
