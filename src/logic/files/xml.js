import sax from 'sax';

// An element is `{ attributes, text, children }`. Its names have no prefix and are in lower case.

// No GPX file comes near this.
const MAX_DEPTH = 100;

const plainName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

function elementWith(given) {
  const attributes = {};
  for (const name in given) attributes[plainName(name)] = given[name];
  return { attributes, text: '', children: null };
}

export const childrenOf = (element, name) => element?.children?.get(name) ?? [];

export const childOf = (element, name) => childrenOf(element, name)[0];

function adopt(parent, name, child) {
  parent.children ??= new Map();
  if (!parent.children.has(name)) parent.children.set(name, []);
  parent.children.get(name).push(child);
}

/**
 * Reads XML a piece at a time, and gives the element that holds its root. As each element closes, what
 * `condense(name, element)` makes of it is kept in its place, so that a large file is never held as a tree.
 */
export async function readXml(pieces, condense) {
  const open = [elementWith({})];
  const parser = sax.parser(true);
  parser.onopentag = ({ attributes }) => {
    if (open.push(elementWith(attributes)) > MAX_DEPTH) throw new Error('Its XML is nested too deeply.');
  };
  parser.ontext = parser.oncdata = (text) => (open.at(-1).text += text);
  parser.onclosetag = (tag) => {
    const [name, element] = [plainName(tag), open.pop()];
    adopt(open.at(-1), name, condense(name, element));
  };
  parser.onerror = ({ message }) => {
    throw new Error(`Its XML is damaged at line ${parser.line + 1}: ${message.split('\n')[0]}.`);
  };
  for await (const piece of pieces) parser.write(piece);
  if (open.length > 1) throw new Error('It is cut off: its closing tag is missing. Copy or export it again.');
  return open[0];
}
