import { shallow } from 'zustand/vanilla/shallow';

import type { Notebook } from '@/db/notebook';

type Selector<Args extends unknown[], Result> = (notebook: Notebook, ...args: Args) => Result;

/**
 * Memoises `compute` per notebook: it runs again only when an element of `listDependencies`
 * changes identity. The result is therefore safe to return from a `useNotebook` selector.
 */
export function createNotebookSelector<Args extends unknown[], Result>(
  listDependencies: Selector<Args, readonly unknown[]>,
  compute: Selector<Args, Result>,
): Selector<Args, Result> {
  const cache = new WeakMap<Notebook, { dependencies: readonly unknown[]; result: Result }>();
  return (notebook, ...args) => {
    const dependencies = listDependencies(notebook, ...args);
    let cached = cache.get(notebook);
    if (!cached || !shallow(cached.dependencies, dependencies)) {
      cached = { dependencies, result: compute(notebook, ...args) };
      cache.set(notebook, cached);
    }
    return cached.result;
  };
}
