// The 15 bytes inside a frame are one little-endian number. Each field is a run of its bits.
export const PAYLOAD_BYTES = 15;

const FIELDS = {
  timeToGoMin: { bit: 0, width: 16, missing: [0xffff] },
  volts: { bit: 16, width: 16, perUnit: 100, isSigned: true, missing: [0x7fff] },
  alarmBits: { bit: 32, width: 16 },
  auxVolts: { bit: 48, width: 16, perUnit: 100, missing: [0xffff] },
  auxMode: { bit: 64, width: 2 },
  // Real shunts send the first for "not available", and the maker's document gives the second.
  amps: { bit: 66, width: 22, perUnit: 1000, isSigned: true, missing: [0x1fffff, 0x3fffff] },
  consumedAh: { bit: 88, width: 20, perUnit: -10, missing: [0xfffff] },
  socPct: { bit: 108, width: 10, perUnit: 10, missing: [0x3ff] },
};

function readField(bytes, { bit, width, perUnit = 1, isSigned = false, missing = [] }) {
  let raw = 0;
  for (let i = 0; i < width; i++) {
    const at = bit + i;
    raw |= ((bytes[at >> 3] >> (at & 7)) & 1) << i;
  }
  if (missing.includes(raw)) return null;
  // Zero over a negative scale would be -0, which does not survive JSON.
  if (raw === 0) return 0;
  const isNegative = isSigned && raw >= 2 ** (width - 1);
  return (isNegative ? raw - 2 ** width : raw) / perUnit;
}

function writeField(bytes, { bit, width, perUnit = 1, missing = [0] }, value) {
  const raw = value == null ? missing[0] : Math.round(value * perUnit);
  for (let i = 0; i < width; i++) {
    const at = bit + i;
    bytes[at >> 3] |= ((raw >> i) & 1) << (at & 7);
  }
}

/** Every field in its own unit, or null where the monitor has no value. */
export const unpackPayload = (bytes) =>
  Object.fromEntries(Object.entries(FIELDS).map(([name, field]) => [name, readField(bytes, field)]));

export function packPayload(values) {
  const bytes = new Uint8Array(PAYLOAD_BYTES);
  for (const [name, field] of Object.entries(FIELDS)) writeField(bytes, field, values[name]);
  return bytes;
}
