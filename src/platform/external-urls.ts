const OPENABLE_SCHEME = /^(https?:\/\/|mailto:)/i;

/** URLs come from the catalogue, so other schemes must not reach the system. */
export function isOpenableUrl(url: string): boolean {
  return OPENABLE_SCHEME.test(url);
}

export function buildPhoneUrl(phoneNumber: string): string {
  // "+49 (0)40" prints the trunk prefix, which must not be dialled after "+49".
  const withoutTrunkPrefix = phoneNumber.replace(
    /^(\s*(?:\+|00)\d+\s*)\(0\)/,
    '$1',
  );
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}
