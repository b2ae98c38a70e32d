import { useState } from 'react';
import { deviceChoices, NO_FILTER } from '../../logic/records/tripFilter';
import { useDevices } from '../../store/queries';

/** The props of a TripFilterBar. A chosen device that has since been deleted drops out of the filter. */
export function useTripFilter(initial = NO_FILTER) {
  const [chosen, onChange] = useState(initial);
  const { data: devices = [] } = useDevices();
  const isKnown = deviceChoices(devices).some(({ value }) => value === chosen.deviceId);
  return { filter: isKnown ? chosen : { ...chosen, deviceId: null }, devices, onChange };
}
