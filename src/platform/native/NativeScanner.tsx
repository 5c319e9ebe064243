import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { ScannerProps } from '../scanner';
import { useScanFilter } from '../useScanFilter';
import { useQrCodeOutput } from './useQrCodeOutput';

export function NativeScanner(props: ScannerProps) {
  const { isActive, isTorchOn, onScan, onReady, onUnavailable } = props;
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrCodeOutput(useScanFilter(onScan));

  const handleDevice = useEffectEvent((backCamera?: CameraDevice) => {
    setDevice(backCamera);
    if (backCamera) {
      onReady({ hasTorch: backCamera.hasTorch });
    } else {
      onUnavailable();
    }
  });

  // useCameraDevice returns undefined both while loading and without a camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => handleDevice(backCamera),
      () => handleDevice(),
    );
  }, []);

  if (!device) {
    return null;
  }

  // Android rejects any torch mode while the camera is stopped or has no torch.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      // Errors of a running camera, such as a superseded torch request, are transient.
      onError={() => isActive && !isRunning && onUnavailable()}
    />
  );
}
