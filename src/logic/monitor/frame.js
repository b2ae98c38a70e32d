import { ctr } from '@noble/ciphers/aes.js';
import { hexToBytes } from '@noble/ciphers/utils.js';
import base64 from 'base64-js';
import { READING_BOUNDS } from '../../config/monitor.js';
import { roundTo } from '../../utils/numbers.js';
import { isKey } from './key.js';
import { PAYLOAD_BYTES, packPayload, unpackPayload } from './payload.js';

const VICTRON_COMPANY_ID = 0x02e1;
const READOUT_PREFIX = 0x10;
const BATTERY_MONITOR_RECORD = 0x02;
const ENERGY_METER_RECORD = 0x0d;
const SHUNT_300_A = 0xc038;
// The Smart Battery Sense sends the same record, but measures no current.
const BATTERY_SENSE_PRODUCTS = [0xa3a4, 0xa3a5];
const AUX_MIDPOINT = 1;
const AUX_NONE = 3;

const OFFSETS = { company: 0, prefix: 2, product: 4, recordType: 6, counter: 7, keyByte: 9, payload: 10 };
const FRAME_BYTES = OFFSETS.payload + PAYLOAD_BYTES;

const wordAt = (bytes, offset) => bytes[offset] | (bytes[offset + 1] << 8);
const wordBytes = (word) => [word & 0xff, (word >> 8) & 0xff];

// In counter mode, encrypting and decrypting are the same operation.
function crypt(payload, key, counter) {
  const block = new Uint8Array(16);
  block.set(wordBytes(counter));
  return ctr(key, block).encrypt(payload);
}

function midpointDeviationPct({ volts, auxVolts, auxMode }) {
  // An unwired input reads 655.34 V.
  const isWired = auxMode === AUX_MIDPOINT && auxVolts > 0 && auxVolts < volts;
  return isWired ? roundTo((100 * (volts - 2 * auxVolts)) / volts, 2) : null;
}

function toReading(values) {
  const { volts, amps, consumedAh, socPct, alarmBits } = values;
  // The monitor signs a discharge as negative, and the app shows power drawn as positive.
  const watts = volts === null || amps === null ? null : roundTo(-volts * amps, 2);
  return { volts, amps, watts, consumedAh, socPct, alarmBits, midpointDevPct: midpointDeviationPct(values) };
}

const isWithinBounds = (values) =>
  Object.entries(READING_BOUNDS).every(
    ([name, [low, high]]) => values[name] === null || (values[name] >= low && values[name] <= high),
  );

function decrypt(bytes, keyHex) {
  const counter = wordAt(bytes, OFFSETS.counter);
  if (!isKey(keyHex)) return { result: 'noKey', counter };
  const key = hexToBytes(keyHex);
  if (key[0] !== bytes[OFFSETS.keyByte]) return { result: 'keyMismatch', counter };
  const values = unpackPayload(crypt(bytes.slice(OFFSETS.payload, FRAME_BYTES), key, counter));
  if (!isWithinBounds(values)) return { result: 'outOfRange', counter };
  return { result: 'reading', counter, reading: toReading(values) };
}

function decodeProduct(bytes, productId, keyHex) {
  if (BATTERY_SENSE_PRODUCTS.includes(productId)) return { result: 'notAShunt' };
  if (bytes.length === OFFSETS.recordType) return { result: 'readoutOff' };
  if (bytes[OFFSETS.recordType] === ENERGY_METER_RECORD) return { result: 'meterMode' };
  if (bytes[OFFSETS.recordType] !== BATTERY_MONITOR_RECORD) return { result: 'otherRecord' };
  return bytes.length < FRAME_BYTES ? { result: 'tooShort' } : decrypt(bytes, keyHex);
}

/**
 * Any advertisement's manufacturer data, to `{ result, productId, counter, reading }`, with as many of those as
 * it holds. Only the result `reading` has a reading. Without a key, a monitor's frame gives `noKey`.
 */
export function decodeFrame(data, keyHex) {
  const isBase64 = typeof data === 'string' && data.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(data);
  const bytes = base64.toByteArray(isBase64 ? data : '');
  if (wordAt(bytes, OFFSETS.company) !== VICTRON_COMPANY_ID) return { result: 'notVictron' };
  if (bytes[OFFSETS.prefix] !== READOUT_PREFIX) return { result: 'notReadout' };
  if (bytes.length < OFFSETS.recordType) return { result: 'tooShort' };
  const productId = wordAt(bytes, OFFSETS.product);
  return { ...decodeProduct(bytes, productId, keyHex), productId };
}

const MONITOR_RESULTS = ['reading', 'noKey', 'keyMismatch', 'outOfRange', 'meterMode', 'readoutOff'];

/** Whether a readout is a battery monitor's, readable or not. */
export const isFromMonitor = ({ result }) => MONITOR_RESULTS.includes(result);

/**
 * The broadcast of a 300 A shunt that reads `{ volts, amps, consumedAh, socPct, alarmBits, midpointVolts }`,
 * with the monitor's own signs. A field left out is sent as "not available".
 */
export function encodeFrame({ midpointVolts = null, ...values }, keyHex, counter) {
  const key = hexToBytes(keyHex);
  const auxMode = midpointVolts === null ? AUX_NONE : AUX_MIDPOINT;
  const bytes = new Uint8Array(FRAME_BYTES);
  bytes.set(wordBytes(VICTRON_COMPANY_ID), OFFSETS.company);
  bytes[OFFSETS.prefix] = READOUT_PREFIX;
  bytes.set(wordBytes(SHUNT_300_A), OFFSETS.product);
  bytes[OFFSETS.recordType] = BATTERY_MONITOR_RECORD;
  bytes.set(wordBytes(counter), OFFSETS.counter);
  bytes[OFFSETS.keyByte] = key[0];
  bytes.set(
    crypt(packPayload({ ...values, auxVolts: midpointVolts, auxMode }), key, counter),
    OFFSETS.payload,
  );
  return base64.fromByteArray(bytes);
}
