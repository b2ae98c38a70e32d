export const numberText = (count) => count.toLocaleString('en-GB');

export const countText = (count, noun) => `${numberText(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Cuts text to a length without splitting a character. */
export const shortened = (text, maxLength) => text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

export const listText = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
