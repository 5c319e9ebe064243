/** Compacts the centroids of the zip-to-city package. data/README.md describes the format. */
import { readFileSync, writeFileSync } from 'node:fs';

const SOURCE_PATH = 'node_modules/zip-to-city/germany.json';
const OUTPUT_PATH = 'data/postcodes.json';
const PREFIX_LENGTH = 3;
// About 100 m, which is finer than a centroid is accurate.
const DECIMAL_COUNT = 3;

interface SourceRecord {
  zip: string;
  lat: string;
  lon: string;
  city: string;
}

function formatRecord({ zip, lat, lon, city }: SourceRecord): string {
  const coordinates = [lat, lon].map(degrees =>
    Number(Number(degrees).toFixed(DECIMAL_COUNT)),
  );
  return [zip.slice(PREFIX_LENGTH), ...coordinates, city].join(';');
}

const records: SourceRecord[] = JSON.parse(readFileSync(SOURCE_PATH, 'utf8'));
records.sort((first, second) => first.zip.localeCompare(second.zip));

const recordsByPrefix = new Map<string, string[]>();
for (const record of records) {
  const prefix = record.zip.slice(0, PREFIX_LENGTH);
  recordsByPrefix.set(prefix, [
    ...(recordsByPrefix.get(prefix) ?? []),
    formatRecord(record),
  ]);
}

const areas = Object.fromEntries(
  [...recordsByPrefix].map(([prefix, area]) => [prefix, area.join('|')]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(areas, null, 1)}\n`);
