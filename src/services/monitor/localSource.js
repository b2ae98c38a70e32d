import { STAND_IN_KEY, createStandIn, standInFrame, switchStandIn } from '../../logic/monitor/standIn';

const BROADCAST_EVERY_MS = 200;
const STORAGE_KEY = 'standInMonitor';
const IDENTITY = { address: 'stand-in', name: 'Stand-in monitor', rssi: -58 };

let standIn = null;

// Like a real monitor, it keeps counting while the page reloads.
function keep(next) {
  standIn = next;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(next));
}

function current() {
  if (!standIn) keep(JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? createStandIn(Date.now()));
  return standIn;
}

export const localSource = {
  listen({ onAdvert }) {
    const timer = setInterval(() => {
      const data = standInFrame(current(), Date.now());
      if (data) onAdvert({ ...IDENTITY, data });
    }, BROADCAST_EVERY_MS);
    return () => clearInterval(timer);
  },
  askPermission: async () => {},
  hearsInBackground: false,
  standIn: {
    keyHex: STAND_IN_KEY,
    getMode: () => current().mode,
    setMode: (mode) => keep(switchStandIn(current(), mode, Date.now())),
  },
};
