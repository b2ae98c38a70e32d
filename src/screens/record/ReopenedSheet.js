import { useEffect, useState } from 'react';
import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import Sheet from '../../components/layout/Sheet';
import AppText from '../../components/text/AppText';
import { reopenTrip, resumeTrip, stopTrip } from '../../services/recorder/controls';
import { dayAt, dayText, timeText } from '../../utils/dates';
import TripSoFar from './TripSoFar';

/** Offers a trip that was open when the app came up. It shows nothing for any other. */
export default function ReopenedSheet({ trip, phase }) {
  const [offeredId, setOfferedId] = useState(null);
  useEffect(() => {
    reopenTrip().then(setOfferedId);
  }, []);
  // The save sheet is an offer in itself.
  if (offeredId && phase === 'stopped') setOfferedId(null);
  if (offeredId !== trip?.id) return null;

  const close = () => setOfferedId(null);
  const isPaused = phase === 'paused';
  const { startedAt, utcOffsetMin } = trip;
  const started = `${timeText(startedAt, utcOffsetMin)} on ${dayText(dayAt(startedAt, utcOffsetMin))}`;
  const buttons = (
    <>
      <ButtonRow isMain>
        <PillButton isMain kind="gold" icon="play" label="Resume" onPress={() => resumeTrip().then(close)} />
        <PillButton isMain icon="checkmark" label="Save" onPress={stopTrip} />
      </ButtonRow>
      {isPaused && <PillButton label="Stay paused" onPress={close} />}
    </>
  );
  return (
    <Sheet isForRiding title="Your trip is still open" onClose={close} footer={buttons}>
      <AppText tone="inkSoft">
        It started at {started}.{' '}
        {isPaused
          ? 'It is paused, and all of it so far is kept.'
          : 'It went on recording while the app was closed.'}
      </AppText>
      <TripSoFar />
    </Sheet>
  );
}
