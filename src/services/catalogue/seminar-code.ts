const CODE_PATTERN = /^([A-Z]{2,4})[-\u2010-\u2015\u2212]?(\d{3,5})$/;
const APP_LINK_PREFIX = 'gremio://seminars/';

/** Returns the stored form of a code typed in any case, with spaces or with a typographic dash. */
export function parseSeminarCode(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const match = CODE_PATTERN.exec(compactText);
  return match && `${match[1]}-${match[2]}`;
}

/** Returns the path after `prefix`, without the query, the fragment and a trailing slash. */
function getPathAfterPrefix(url: string, prefix: string): string | null {
  if (!url.toLowerCase().startsWith(prefix.toLowerCase())) {
    return null;
  }
  const path = url.slice(prefix.length).replace(/\/?([?#].*)?$/, '');
  try {
    return decodeURIComponent(path);
  } catch {
    return null;
  }
}

/**
 * Returns the code in a bare code, in `apiBaseUrl`/s/CODE or in gremio://seminars/CODE, and
 * null for any other `text`. React Native's `URL` class does not parse custom schemes.
 */
export function extractSeminarCode(
  text: string,
  apiBaseUrl: string,
): string | null {
  const url = text.trim();
  return parseSeminarCode(
    getPathAfterPrefix(url, `${apiBaseUrl}/s/`) ??
      getPathAfterPrefix(url, APP_LINK_PREFIX) ??
      text,
  );
}
