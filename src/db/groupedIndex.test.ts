import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { GroupedIndex } from './groupedIndex';

interface Item {
  id: number;
  group: number | null;
  rank: number;
}

const compare = (first: Item, second: Item) => first.rank - second.rank || first.id - second.id;
const createIndex = () => new GroupedIndex<Item, number>((item) => item.group, compare);

it('equals a filter and sort after any batches of replacements', () => {
  const item = fc.record({ id: fc.nat(15), group: fc.option(fc.nat(1)), rank: fc.nat(5) });
  fc.assert(
    fc.property(fc.array(fc.array(item)), (batches) => {
      const index = createIndex();
      const itemsById = new Map<number, Item>();
      for (const batch of batches) {
        for (const next of batch) {
          index.replace(itemsById.get(next.id), next);
          itemsById.set(next.id, next);
        }
        const expected = [...itemsById.values()].filter(({ group }) => group === 0).sort(compare);
        expect(index.get(0)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});

it('keeps the identity of a group when another group changes', () => {
  const index = createIndex();
  index.replace(undefined, { id: 1, group: 0, rank: 0 });
  const group = index.get(0);

  index.replace(undefined, { id: 2, group: 1, rank: 0 });

  expect(index.get(0)).toBe(group);
});

it('counts the unmerged changes of a group in its size', () => {
  const index = createIndex();
  const movedItem = { id: 1, group: 0, rank: 0 };
  index.replace(undefined, movedItem);
  index.sortGroups();

  index.replace(movedItem, { ...movedItem, group: 1 });
  index.replace(undefined, { id: 2, group: 1, rank: 0 });

  expect([0, 1, 2].map((key) => index.getSize(key))).toEqual([0, 2, 0]);
});

it('merges more interleaved additions than one call takes arguments', () => {
  const index = createIndex();
  const items = range(200_000).map((id) => ({ id, group: 0, rank: 0 }));
  const [evenItems, oddItems] = partition(items, ({ id }) => id % 2 === 0);
  evenItems.forEach((item) => index.replace(undefined, item));
  index.sortGroups();

  oddItems.forEach((item) => index.replace(undefined, item));

  expect(index.get(0)).toEqual(items);
});
