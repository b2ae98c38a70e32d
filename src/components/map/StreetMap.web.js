// A street map in the browser would need a tile host, and the app calls none.
export const hasStreetMap = false;

export { default } from './DrawnMap';
