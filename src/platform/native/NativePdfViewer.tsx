import { WebView } from 'react-native-webview';

import type { PdfViewerProps } from '../pdf-viewer';

/** The iOS implementation. Android has a file of its own. */
export function NativePdfViewer({ file, onError }: PdfViewerProps) {
  return (
    <WebView
      source={{ uri: file.uri }}
      // The library hands a link to any other origin to the system.
      originWhitelist={['file://*']}
      allowingReadAccessToURL={file.uri}
      javaScriptEnabled={false}
      accessibilityLabel={file.fileName}
      onError={() => onError('unreadable')}
    />
  );
}
