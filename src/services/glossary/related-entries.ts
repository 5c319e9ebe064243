import type { GlossaryEntry } from './entries';

// A term such as "works council" occurs in so many definitions that it is no useful link.
const MAX_MENTION_SHARE = 0.15;

/** Returns the other entries whose term occurs in the definition of `entry`. */
export function findRelatedEntries(
  entry: GlossaryEntry,
  entries: readonly GlossaryEntry[],
): GlossaryEntry[] {
  const definitions = entries.map(({ definition }) => prepareText(definition));
  const ownDefinition = prepareText(entry.definition);

  return entries.filter(candidate => {
    // An abbreviation in brackets is not part of the name.
    const name = prepareText(candidate.term.replace(/ \(.*\)$/, ''));
    if (candidate.key === entry.key || !ownDefinition.includes(name)) {
      return false;
    }
    const mentionCount = definitions.filter(text => text.includes(name)).length;
    return mentionCount <= entries.length * MAX_MENTION_SHARE;
  });
}

/** The leading space anchors a name at the start of a word and leaves its ending open. */
function prepareText(text: string): string {
  return ` ${text.toLowerCase()}`;
}
