import { useMemo } from 'react';

import { useLanguage } from '../../hooks/useLanguage';
import { useGetGlossaryQuery } from '../../services/api/glossary-api';
import { bundledRows } from '../../services/glossary/bundled-rows';
import {
  type GlossaryEntry,
  listEntries,
} from '../../services/glossary/entries';

// Opening one term after another should not request the glossary each time.
const MAX_AGE_SECONDS = 60;

interface Glossary {
  entries: GlossaryEntry[];
  /** When the server's terms were fetched. */
  updatedAt?: number;
  refetch: () => PromiseLike<unknown>;
}

/** Returns the server's terms once it has supplied any, and until then the bundled ones. */
export function useGlossary(): Glossary {
  const language = useLanguage();
  const {
    data: serverRows,
    fulfilledTimeStamp,
    refetch,
  } = useGetGlossaryQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });
  const entries = useMemo(() => {
    const serverEntries = listEntries(serverRows ?? [], language);
    return serverEntries.length > 0
      ? serverEntries
      : listEntries(bundledRows, language);
  }, [serverRows, language]);

  return { entries, updatedAt: fulfilledTimeStamp, refetch };
}
