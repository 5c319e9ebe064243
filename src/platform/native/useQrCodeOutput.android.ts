import type { CameraOutput } from 'react-native-vision-camera';
// Importing this package throws on iOS, where it is not linked.
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the output on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput(
  onFrame: (texts: (string | undefined)[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes.map(code => code.rawValue)),
    // The error concerns one frame, and the next one is analysed regardless.
    onError: () => onFrame([]),
  });
}
