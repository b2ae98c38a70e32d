import { MAX_LOG_ENTRIES, MAX_LOG_MESSAGE_LENGTH } from '../config/log.js';

// A library's message may repeat what it was given, and the log is made to be shared.
const PRIVATE_PARTS = [
  [/\B'[\w.]+'\B/g, '[word]'],
  // Quoted text may hold quotes, and a path spaces, so all goes up to the arrow that Expo puts before a cause.
  [/(["“]|\B')[^→]*/g, '[text]'],
  [/(\b(file|content|blob):|(\/[^\s/]+){2})[^→]*/g, '[file]'],
  [/\b([0-9a-f]{2}:){5}[0-9a-f]{2}\b|[0-9a-f-]{16,}/gi, '[id]'],
  [/-?\d+[.,]\d{3,}/g, '[number]'],
];

const withoutPrivateParts = (text) =>
  PRIVATE_PARTS.reduce((soFar, [pattern, standIn]) => soFar.replace(pattern, standIn), text);

function describe(error) {
  const code = error?.code ?? error?.errorCode;
  const words = [code, error?.message ?? error, error?.cause?.message].filter((part) => part != null);
  const parts = [...new Set(words)].map((part) => String(part).slice(0, MAX_LOG_MESSAGE_LENGTH));
  return parts.map(withoutPrivateParts).join(': ').slice(0, MAX_LOG_MESSAGE_LENGTH);
}

/** The log with one more error. A repeat is counted, so that a fault which comes each second pushes out no other. */
export function addToLog(entries, { t, where, error }) {
  const message = describe(error);
  const same = entries.find((entry) => entry.where === where && entry.message === message);
  const entry = { where, message, firstT: same?.firstT ?? t, lastT: t, count: (same?.count ?? 0) + 1 };
  return [...entries.filter((other) => other !== same), entry].slice(-MAX_LOG_ENTRIES);
}

function lineOf({ where, message, firstT, lastT, count }) {
  const repeats = count > 1 ? ` (${count} times since ${new Date(firstT).toISOString()})` : '';
  return `${new Date(lastT).toISOString()} ${where}: ${message}${repeats}`;
}

export const logText = (heading, entries) =>
  [heading, ...(entries.length > 0 ? entries.map(lineOf) : ['No errors.']), ''].join('\n');
