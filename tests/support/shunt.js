import { encodeFrame } from '../../src/logic/monitor/frame';
import { advertise } from '../doubles/packages/react-native-ble-plx';

export const SHUNT_KEY = '000102030405060708090a0b0c0d0e0f';
export const SHUNT = { address: 'C3:1F:00:00:00:01', name: 'Chair shunt', productId: 0xc038 };

const DRAWING = { volts: 24, amps: -5, consumedAh: -1, socPct: 80, midpointVolts: 11.88 };
const FRAME_EVERY_MS = 200;

/** Moves Jest's fake clock on while a shunt sends five frames a second. `data` replaces the whole frame. */
export async function broadcast(seconds, { address = SHUNT.address, key = SHUNT_KEY, data, ...values } = {}) {
  for (let ms = 0; ms < seconds * 1000; ms += FRAME_EVERY_MS) {
    const counter = Math.floor(Date.now() / 1000) % 0x10000;
    const manufacturerData = data ?? encodeFrame({ ...DRAWING, ...values }, key, counter);
    // The name comes in the scan response, which most advertisements go without.
    advertise({ id: address, localName: ms === 0 ? SHUNT.name : null, manufacturerData });
    await jest.advanceTimersByTimeAsync(FRAME_EVERY_MS);
  }
}

export const READOUT_OFF_FRAME = '4QIQAjjA';
export const METER_MODE_FRAME = '4QIQAjjADQEAAAAAAAAAAAAAAAAA';
