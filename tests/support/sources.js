import { readFile } from '../../src/logic/files/readFile.js';

export function sourceOf(content, name = 'file') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, readBytes: async (from, length) => bytes.subarray(from, from + length) };
}

export async function entriesIn(content, name) {
  const entries = [];
  for await (const entry of readFile(sourceOf(content, name))) entries.push(entry);
  return entries;
}

export const recordsOf = (entries, type) =>
  entries.filter((entry) => entry.type === type).map(({ record }) => record);

export const pointsOf = (entries) =>
  entries.filter(({ type }) => type === 'points').flatMap(({ rows }) => rows);
