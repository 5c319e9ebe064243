import { useEffect, useState } from 'react';

import type { StackParamList } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { type LoadedPdf, loadPdf } from '../../services/files/pdf-files';

interface PdfResult {
  pdf?: LoadedPdf;
  error?: unknown;
}

/** Loads the viewer's file. Both `pdf` and `error` are undefined meanwhile. */
export function usePdfFile({ source, fileName }: StackParamList['PdfViewer']) {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<PdfResult>({});

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    dispatch(loadPdf(source, fileName)).then(
      pdf => isCurrent && setResult({ pdf }),
      error => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, source, fileName, attemptCount]);

  return { ...result, reload: () => setAttemptCount(count => count + 1) };
}
