import { Pressable, View } from 'react-native';

import type { DatePickerProps } from '../../src/platform/date-picker';
import type { VenueMapProps } from '../../src/platform/map';
import type { PdfViewerProps } from '../../src/platform/pdf-viewer';
import type { ScannerProps } from '../../src/platform/scanner';

// Each fake spreads its props onto a host view, so a test reads them from
// `getByTestId(…).props` and triggers callbacks with `fireEvent`.

export function FakeVenueMap(props: VenueMapProps) {
  return (
    <View testID="venue-map" {...props}>
      {props.pins.map(pin => (
        <Pressable
          key={pin.id}
          accessibilityRole="button"
          accessibilityLabel={pin.accessibilityLabel}
          onPress={() => props.onPinPress(pin.id)}
        />
      ))}
    </View>
  );
}

export function FakeScanner(props: ScannerProps) {
  return <View testID="scanner" {...props} />;
}

export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export function FakePdfViewer(props: PdfViewerProps) {
  return <View testID="pdf-viewer" {...props} />;
}
