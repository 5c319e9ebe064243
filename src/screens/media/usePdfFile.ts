import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { StackParamList } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { type LoadedPdf, loadPdf } from '../../services/files/pdf-files';

interface PdfResult {
  pdf?: LoadedPdf;
  error?: unknown;
}

/** Loads the viewer's file, and again when a lost connection returns. Both `pdf` and `error` are undefined meanwhile. */
export function usePdfFile({ source, fileName }: StackParamList['PdfViewer']) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<PdfResult>({});

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    dispatch(loadPdf(source, fileName, retryCount > 0)).then(
      pdf => isCurrent && setResult({ pdf }),
      error => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, source, fileName, retryCount]);

  const reload = () => setRetryCount(count => count + 1);
  const reloadIfFailed = useEffectEvent(() => {
    if (result.error) {
      reload();
    }
  });

  useEffect(() => {
    if (!isOffline) {
      reloadIfFailed();
    }
  }, [isOffline]);

  return { ...result, reload };
}
