export interface AgendaItem {
  /** From a line that starts with "Day 1" or "Tag 1". */
  day?: number;
  /** From a line that starts with "09:00" or "09:00–10:30". */
  time?: string;
  text: string;
}

const DAY_PREFIX_PATTERN = /^(?:Day|Tag)\s+(\d{1,2})\s*(?:[:–—]|-(?!\d)|$)\s*/i;
const TIME_PREFIX_PATTERN =
  /^(\d{1,2}:\d{2}(?:\s*[–-]\s*\d{1,2}:\d{2})?)(?:\s*Uhr\b)?(?:[\s:–—-]+|$)/;

function parseLine(line: string): AgendaItem {
  const dayMatch = DAY_PREFIX_PATTERN.exec(line);
  if (dayMatch) {
    return { day: Number(dayMatch[1]), text: line.slice(dayMatch[0].length) };
  }
  const timeMatch = TIME_PREFIX_PATTERN.exec(line);
  if (timeMatch) {
    return {
      time: timeMatch[1]?.replace(/\s*[–-]\s*/, '–'),
      text: line.slice(timeMatch[0].length),
    };
  }
  return { text: line };
}

/** Returns one item for each non-empty line. A line without a known prefix is kept as it is. */
export function parseAgenda(agendaText: string): AgendaItem[] {
  return agendaText
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
