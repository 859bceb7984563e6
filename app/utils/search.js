import { searchKey } from '../../core/typed.js';

/** Returns `find(typed)`, which gives the items whose text holds every typed word. */
export function createSearch(items, textOf) {
  let keys;
  return (typed) => {
    const words = typed
      .split(/[\s,،]+/)
      .map(searchKey)
      .filter(Boolean);
    if (words.length === 0) return items;
    keys ??= items.map((item) => searchKey(textOf(item)));
    return items.filter((_, index) => words.every((word) => keys[index].includes(word)));
  };
}
