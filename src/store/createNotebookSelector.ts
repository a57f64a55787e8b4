import { shallow } from 'zustand/vanilla/shallow';

import type { Notebook } from '@/db/notebook';

type Selector<Args extends unknown[], Result> = (notebook: Notebook, ...args: Args) => Result;

interface CacheEntry<Result> {
  dependencies: readonly unknown[];
  result: Result;
}

/** How many mounted components can call one selector with different arguments. */
const CACHE_SIZE = 4;

/**
 * Memoises `compute` per notebook: it runs again only when an element of `listDependencies`
 * changes identity. The result is therefore safe to return from a `useNotebook` selector.
 */
export function createNotebookSelector<Args extends unknown[], Result>(
  listDependencies: Selector<Args, readonly unknown[]>,
  compute: Selector<Args, Result>,
): Selector<Args, Result> {
  const caches = new WeakMap<Notebook, CacheEntry<Result>[]>();
  return (notebook, ...args) => {
    const dependencies = listDependencies(notebook, ...args);
    const cache = caches.get(notebook) ?? [];
    const entry = cache.find((candidate) => shallow(candidate.dependencies, dependencies)) ?? {
      dependencies,
      result: compute(notebook, ...args),
    };
    const otherEntries = cache.filter((candidate) => candidate !== entry);
    caches.set(notebook, [entry, ...otherEntries].slice(0, CACHE_SIZE));
    return entry.result;
  };
}
