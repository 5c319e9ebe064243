interface VersionedRecord {
  updatedAt: string;
}

function parseFractionOfSecond(timestamp: string): number {
  return Number(timestamp.match(/\.\d+/)?.[0] ?? 0);
}

/** Compares `updatedAt` to the microsecond, which `Date` alone would drop. */
export function isNewer(
  record: VersionedRecord,
  other: VersionedRecord,
): boolean {
  const difference =
    Date.parse(record.updatedAt) - Date.parse(other.updatedAt) ||
    parseFractionOfSecond(record.updatedAt) -
      parseFractionOfSecond(other.updatedAt);
  return difference > 0;
}
