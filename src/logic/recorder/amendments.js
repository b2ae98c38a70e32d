// The journal is never rewritten. An `amend` event says how to read the events before it that are later than its
// `afterT`, and the recorder then replays from a checkpoint that is older than those.

const PAUSING = ['pause', 'stop', 'restart'];

const EDITS = {
  // They were stamped by a clock that turned out to be ahead.
  retime: (event, { byMs, onlyFixes }) => [
    onlyFixes && event.type !== 'fix' ? event : { ...event, t: event.t - byMs },
  ],
  // Resume was meant at `resumeT`. Until the real one, a pause ends as soon as it may.
  countPause: (event, { resumeT, untilT }) =>
    PAUSING.includes(event.type) && event.t <= untilT ? [event, { type: 'resume', t: resumeT }] : [event],
};

export const isAmendment = ({ type }) => type === 'amend';

/** What an event stands for, given the amendments that follow it in the journal. */
export const amended = (event, amendments) =>
  amendments.reduce(
    (events, amendment) =>
      events.flatMap((each) => (each.t > amendment.afterT ? EDITS[amendment.kind](each, amendment) : [each])),
    [event],
  );

/** A replay plays nothing and looks up no places, so only the `live` state knows what the rider has been told. */
export const withWhatWasTold = (replayed, live) => ({
  ...replayed,
  cues: {
    ...replayed.cues,
    batteryLevelsSounded: live.cues.batteryLevelsSounded,
    hasWayBackSounded: live.cues.hasWayBackSounded,
  },
  ahead: live.ahead,
});
