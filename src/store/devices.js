import { batteryEvents, listActiveDeviceRecords, serviceRecords } from '../services/deviceHistory';
import { getDevice, listDevices } from '../services/devices';
import { defineQuery } from './queries';

export const useDevices = defineQuery('devices', listDevices);
export const useDevice = defineQuery('device', getDevice);
export const useBatteryEvents = defineQuery('batteryEvents', batteryEvents.list);
export const useActiveDeviceRecords = defineQuery('activeDeviceRecords', listActiveDeviceRecords);
export const useServiceRecords = defineQuery('serviceRecords', serviceRecords.list);
