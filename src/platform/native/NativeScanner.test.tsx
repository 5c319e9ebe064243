import '../../../test/native/mock-libraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

import { NativeScanner } from './NativeScanner';

const callbacks = {
  onScan: jest.fn(),
  onReady: jest.fn(),
  onUnavailable: jest.fn(),
};

async function renderScanner({ isTorchOn = false } = {}) {
  render(<NativeScanner isActive isTorchOn={isTorchOn} {...callbacks} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function getCamera() {
  return screen.UNSAFE_getByType('Camera');
}

function emitFrame(...texts) {
  const [output] = getCamera().props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned(texts.map(value => ({ value })));
  } else {
    output.onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
  }
}

test('scans QR codes only', async () => {
  await renderScanner();

  expect(getCamera().props.outputs).toMatchObject([
    Platform.select({
      ios: { types: ['qr'] },
      android: { barcodeFormats: ['qr-code'] },
    }),
  ]);
});

test('reports a code once while it stays in view', async () => {
  await renderScanner();

  for (let second = 0; second < 10; second++) {
    emitFrame('BR-1042');
    jest.advanceTimersByTime(1000);
  }

  expect(callbacks.onScan.mock.calls).toEqual([['BR-1042']]);
});

test('reports a code again after it has left the view', async () => {
  await renderScanner();
  emitFrame('BR-1042');

  jest.advanceTimersByTime(3000);
  emitFrame('BR-1042');

  expect(callbacks.onScan).toHaveBeenCalledTimes(2);
});

test('reports one code when a page shows two', async () => {
  await renderScanner();

  emitFrame('BR-1042', 'BR-1043');
  emitFrame('BR-1043', 'BR-1042');

  expect(callbacks.onScan.mock.calls).toEqual([['BR-1042']]);
});

test('ignores empty frames and codes without text', async () => {
  await renderScanner();

  emitFrame();
  emitFrame(undefined);

  expect(callbacks.onScan).not.toHaveBeenCalled();
});

test('reports a phone without a back camera', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce(undefined);

  await renderScanner();

  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('reports a camera that fails to start', async () => {
  await renderScanner();

  fireEvent(getCamera(), 'error', new Error('Camera is in use'));

  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
});

test('keeps scanning after an error of the running camera', async () => {
  await renderScanner();
  fireEvent(getCamera(), 'started');

  fireEvent(getCamera(), 'error', new Error('Torch request was cancelled'));

  expect(callbacks.onUnavailable).not.toHaveBeenCalled();
});

test('sets the torch only once the camera runs', async () => {
  await renderScanner({ isTorchOn: true });
  expect(getCamera().props.torchMode).toBeUndefined();

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', async () => {
  jest
    .mocked(getDefaultCameraDevice)
    .mockResolvedValueOnce({ hasTorch: false });
  await renderScanner({ isTorchOn: true });

  fireEvent(getCamera(), 'started');

  expect(callbacks.onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(getCamera().props.torchMode).toBeUndefined();
});
