import { getDevice } from '../services/devices';
import { getMonitorLink } from '../services/monitor/links';
import { defineQuery } from './queries';

export const useEquipment = defineQuery('equipment', async (deviceId) => ({
  device: await getDevice(deviceId),
  link: await getMonitorLink(deviceId),
}));
