// A browser cannot hear a real monitor.
export { localSource as monitorSource } from './localSource';
