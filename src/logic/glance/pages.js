/**
 * Deals blocks of these `heights`, in order, onto pages no higher than `room`. Gives each page's `{ indexes, height }`.
 * A block is never cut, so one that is higher than the room sets the height of every page.
 */
export function dealPages(heights, room, gap) {
  const limit = heights.reduce((most, height) => Math.max(most, height), room);
  const pages = [];
  heights.forEach((height, i) => {
    const last = pages.at(-1);
    if (last && last.height + gap + height <= limit) {
      last.indexes.push(i);
      last.height += gap + height;
    } else pages.push({ indexes: [i], height });
  });
  return pages;
}
