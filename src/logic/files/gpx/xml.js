import sax from 'sax';

// An element is `{ attributes, text, children }`. Its names have no prefix and are in lower case.

// No GPX file comes near these.
const MAX_DEPTH = 100;
const MAX_ATTRIBUTES = 200;

// Well beyond the longest text that the app stores.
const MAX_TEXT_LENGTH = 20_000;

/** In a shape, an element that is wanted for its text. */
export const TEXT = {};

const plainName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

function elementWith(shape, given) {
  const attributes = {};
  for (const name in given) attributes[plainName(name)] = given[name];
  return { shape, attributes, text: '', children: {} };
}

/** The text at the end of a path of names, or ''. */
export const textOf = (element, ...path) =>
  path.reduce((parent, name) => parent?.children[name], element)?.text ?? '';

/**
 * Reads XML a piece at a time, and never holds a large file as a tree. `shape` nests the names of the wanted
 * elements. As one closes it goes to the function of its name in `takers`, or else stays in its parent, which
 * keeps only the first of each name.
 */
export async function readXml(pieces, shape, takers) {
  // An unwanted element is a null here.
  const open = [elementWith(shape, {})];
  const parser = sax.parser(true);
  let attributeCount = 0;
  parser.onattribute = () => {
    if (++attributeCount > MAX_ATTRIBUTES) throw new Error('Its XML has a tag with too many attributes.');
  };
  parser.onopentag = ({ name: tag, attributes }) => {
    const [name, parent] = [plainName(tag), open.at(-1)];
    const isWanted = parent !== null && Object.hasOwn(parent.shape, name);
    open.push(isWanted ? elementWith(parent.shape[name], attributes) : null);
    if (open.length > MAX_DEPTH) throw new Error('Its XML is nested too deeply.');
    attributeCount = 0;
  };
  parser.ontext = parser.oncdata = (text) => {
    const element = open.at(-1);
    if (element?.shape === TEXT && element.text.length < MAX_TEXT_LENGTH) element.text += text;
  };
  parser.onclosetag = (tag) => {
    const element = open.pop();
    if (!element) return;
    const name = plainName(tag);
    element.text = element.text.trim();
    if (takers[name]) takers[name](element);
    else open.at(-1).children[name] ??= element;
  };
  parser.onerror = ({ message }) => {
    throw new Error(`Its XML is damaged at line ${parser.line + 1}: ${message.split('\n')[0]}.`);
  };
  for await (const piece of pieces) parser.write(piece);
  if (open.length > 1) throw new Error('It is cut off: its closing tag is missing. Copy or export it again.');
}
