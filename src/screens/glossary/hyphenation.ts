const softHyphen = '\u00ad';
// Shorter words fit on a line of a narrow phone.
const longWordPattern = /\S{20,}/g;
const compoundPartPattern =
  /\B(anspruch|ausschuss|behinderten|gesetz|grundsätze|management|schutz|verbot|vereinbarung|vertretung|verweigerung)/g;

/** Lets long German compounds break between their parts. iOS would break them at any letter. */
export function insertSoftHyphens(text: string): string {
  return text.replace(longWordPattern, word =>
    word.replace(compoundPartPattern, `${softHyphen}$1`),
  );
}
