import { normalizeText } from '@/lib/text/normalize-text';

/** Pads each word with spaces, so that a substring search matches whole words only. */
function padWords(text: string): string {
  return ` ${normalizeText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;
}

/** Returns the person whom `text` names first. Of "Sam" and "Sam Lee", the longer name wins. */
export function findNamedPerson<Person extends { name: string }>(
  text: string,
  people: readonly Person[],
): Person | undefined {
  const words = padWords(text);
  const matches = people
    .map((person) => ({ person, index: words.indexOf(padWords(person.name)) }))
    .filter(({ index }) => index >= 0)
    .sort(
      (first, second) =>
        first.index - second.index || second.person.name.length - first.person.name.length,
    );
  return matches[0]?.person;
}
