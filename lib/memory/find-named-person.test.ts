import { findNamedPerson } from './find-named-person';

const people = [{ name: 'Sam' }, { name: 'Sam Lee' }, { name: 'Ayşe' }];

it.each([
  ['Sam is my brother', 'Sam'],
  ['Sam Lee is my manager', 'Sam Lee'],
  ['AYSE’nin kardeşi Sam', 'Ayşe'],
  ['Samantha is my neighbour', undefined],
])('finds in "%s" the person %s', (text, expectedName) => {
  expect(findNamedPerson(text, people)?.name).toBe(expectedName);
});
