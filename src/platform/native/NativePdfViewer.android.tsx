import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { useEffect, useEffectEvent } from 'react';

import type { PdfFailure, PdfViewerProps } from '../pdf-viewer';

function classifyError(error: unknown): PdfFailure {
  return isErrorWithCode(error) &&
    error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
    ? 'noViewerApp'
    : 'unreadable';
}

/** Android's WebView cannot render a PDF, so the system's viewer opens it. */
export function NativePdfViewer(props: PdfViewerProps) {
  const { uri } = props.file;
  const reportOpened = useEffectEvent(props.onOpenedExternally);
  const reportFailure = useEffectEvent(props.onError);

  useEffect(() => {
    viewDocument({ uri, mimeType: 'application/pdf' }).then(
      () => reportOpened(),
      error => reportFailure(classifyError(error)),
    );
  }, [uri]);

  return null;
}
