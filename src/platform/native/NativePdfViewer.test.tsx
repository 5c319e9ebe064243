import '../../../test/native/mock-libraries';

import { viewDocument } from '@react-native-documents/viewer';
import { render, screen, waitFor } from '@testing-library/react-native';

import {
  describeOnAndroid,
  describeOnIos,
} from '../../../test/native/platform-tests';
import { NativePdfViewer } from './NativePdfViewer';

const uri = 'file:///documents/Flipchart.pdf';
const props = {
  file: { uri, fileName: 'Flipchart.pdf' },
  onOpenedExternally: jest.fn(),
  onError: jest.fn(),
};

describeOnIos('on iOS', () => {
  test('gives the WebView access to this file only', () => {
    render(<NativePdfViewer {...props} />);

    expect(screen.root.props).toMatchObject({
      source: { uri },
      originWhitelist: ['file://*'],
      allowingReadAccessToURL: uri,
      javaScriptEnabled: false,
    });
  });

  test('reports a file that does not load', () => {
    render(<NativePdfViewer {...props} />);

    screen.root.props.onError({ nativeEvent: { code: -1100 } });

    expect(props.onError).toHaveBeenCalledWith('unreadable');
  });
});

describeOnAndroid('on Android', () => {
  test("opens the system's viewer", async () => {
    render(<NativePdfViewer {...props} />);

    await waitFor(() => expect(props.onOpenedExternally).toHaveBeenCalled());
    expect(viewDocument).toHaveBeenCalledWith({
      uri,
      mimeType: 'application/pdf',
    });
  });

  test.each([
    ['UNABLE_TO_OPEN_FILE_TYPE', 'noViewerApp'],
    ['NULL_PRESENTER', 'unreadable'],
  ])('reports %s as %s', async (code, expectedFailure) => {
    jest
      .mocked(viewDocument)
      .mockRejectedValueOnce(Object.assign(new Error(code), { code }));

    render(<NativePdfViewer {...props} />);

    await waitFor(() =>
      expect(props.onError).toHaveBeenCalledWith(expectedFailure),
    );
  });
});
