import { buildCategory } from '@test/builders';

import { completeMarker, createCategoryFinder, suggestCategories } from './categoryMarkers';

const categories = ['Home', 'Health', 'Side projects', '🎉'].map((name) => buildCategory({ name }));

test.each([
  ['vet #', ['Home', 'Health', 'Side projects']],
  ['vet #HE', ['Health']],
  ['milk\n#side-p', ['Side projects']],
  ['vet #he ', []],
  ['learn C#', []],
  ['issue #42', []],
])('suggests for the text %j the categories %j', (text, expectedNames) => {
  const suggestions = suggestCategories(categories, text, text.length);

  expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
});

test('completes the whole marker around the cursor', () => {
  expect(completeMarker('app #sid soon\nmilk', 6, 'Side projects')).toBe(
    'app #Side-projects soon\nmilk',
  );
});

test('finds a category whose name has a space by its hyphenated marker', () => {
  expect(createCategoryFinder(categories)('side-PROJECTS')?.name).toBe('Side projects');
});

test('prefers the category whose name equals the marker', () => {
  const exactCategory = buildCategory({ name: 'Side-projects' });

  expect(createCategoryFinder([exactCategory, ...categories])('side-projects')).toBe(exactCategory);
});
