import { useCallback } from 'react';
import { useDialogs } from '../../context/DialogContext';
import { tripTitle } from '../../logic/records/trip';
import { deleteTrip } from '../../services/trips';

/** A function that asks, deletes, and resolves to whether the trip has gone. It shows its own failure. */
export function useAskToDeleteTrip() {
  const dialogs = useDialogs();
  return useCallback(
    async (trip) => {
      const isSure = await dialogs.confirm({
        title: 'Delete this trip?',
        text: `“${tripTitle(trip)}” goes for good, with its route, observations and battery readings.`,
        action: 'Delete',
      });
      if (!isSure) return false;
      try {
        await deleteTrip(trip.id);
        return true;
      } catch (error) {
        dialogs.tellFailure(error, 'The trip was not deleted');
        return false;
      }
    },
    [dialogs],
  );
}
