import { normalizeText } from '../../common/text.js';
import type { RecordBatch } from '../../sync/record-batch.js';

/** Creates a person for each name that matches none. */
export async function resolvePersonIds(batch: RecordBatch, names: string[]): Promise<string[]> {
  if (names.length === 0) {
    return [];
  }
  const people = await batch.select('people');
  const idsByName = new Map(people.map((person) => [normalizeText(person.name), person.id]));
  const ids = new Set<string>();
  for (const name of names) {
    const key = normalizeText(name);
    const id = idsByName.get(key) ?? (await batch.insert('people', { name: name.trim() })).id;
    idsByName.set(key, id);
    ids.add(id);
  }
  return [...ids];
}

/** Creates the place when `label` matches none. */
export async function resolvePlaceId(batch: RecordBatch, label: string): Promise<string> {
  const places = await batch.select('places');
  const key = normalizeText(label);
  const place = places.find((candidate) => normalizeText(candidate.label) === key);
  return (place ?? (await batch.insert('places', { label: label.trim() }))).id;
}
