import type { ComponentType } from 'react';

export interface ScannerProps {
  /** True while the screen is focused and the app is in the foreground. */
  isActive: boolean;
  isTorchOn: boolean;
  /**
   * Receives the QR code's text. A code that stays in view is reported once; it
   * is reported again after it has left the view for a moment.
   */
  onScan: (text: string) => void;
  /** Called once the camera is known, so that the torch button can be hidden. */
  onReady: (camera: { hasTorch: boolean }) => void;
  /** Called when there is no back camera or it fails to start. */
  onUnavailable: () => void;
}

/**
 * A camera preview that fills its parent, without a viewfinder. Mount it only
 * with the `camera` permission granted.
 */
export type ScannerComponent = ComponentType<ScannerProps>;
