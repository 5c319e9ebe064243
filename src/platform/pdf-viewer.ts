import type { ComponentType } from 'react';

import type { StoredFile } from './files';

export type PdfFailure = 'noViewerApp' | 'unreadable';

export interface PdfViewerProps {
  file: StoredFile;
  /** Called when another app shows the file. */
  onOpenedExternally: () => void;
  onError: (failure: PdfFailure) => void;
}

/** Fills its parent on iOS. On Android it opens the system's viewer instead. */
export type PdfViewerComponent = ComponentType<PdfViewerProps>;
