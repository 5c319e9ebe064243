import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewerProps } from '../../src/platform/pdf-viewer';

export function BrowserPdfViewer({ file, onError }: PdfViewerProps) {
  const pagesRef = useRef<HTMLDivElement>(null);
  const reportFailure = useEffectEvent(() => onError('unreadable'));

  useEffect(() => {
    import('./render-pdf')
      .then(({ renderPdf }) => renderPdf(file.uri))
      .then(pages => pagesRef.current?.replaceChildren(...pages))
      .catch(() => reportFailure());
  }, [file.uri]);

  return (
    <div
      ref={pagesRef}
      className="browser-pdf-viewer"
      role="document"
      aria-label={file.fileName}
      tabIndex={0}
    />
  );
}
