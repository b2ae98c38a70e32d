import { Platform } from 'react-native';

const newPhone = () => ({
  hasBarometer: true,
  permission: 'undetermined',
  answer: 'granted',
  prompts: 0,
  listeners: new Set(),
});

export const motion = (globalThis.phoneMotion ??= newPhone());

export const resetMotion = () => Object.assign(motion, newPhone());

export const emitPressure = (pressure) => motion.listeners.forEach((listener) => listener({ pressure }));

function prompt() {
  if (motion.permission !== 'undetermined') return;
  motion.prompts += 1;
  motion.permission = motion.answer;
}

const response = (status) => ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' });

// As in the real module, the barometer always claims to be granted, and listening to it prompts on iOS.
export const Barometer = {
  isAvailableAsync: async () => motion.hasBarometer,
  getPermissionsAsync: async () => response('granted'),
  setUpdateInterval() {},
  addListener(listener) {
    if (Platform.OS === 'ios') prompt();
    motion.listeners.add(listener);
    return { remove: () => motion.listeners.delete(listener) };
  },
};

export const Pedometer = {
  getPermissionsAsync: async () => response(motion.permission),
  async requestPermissionsAsync() {
    prompt();
    return response(motion.permission);
  },
};
