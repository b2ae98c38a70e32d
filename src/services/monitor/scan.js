import { monitorSource } from './source';

// The one owner of the source. It runs for as long as anyone has joined.
const members = new Set();
let stopSource = null;
let trouble = null;

function onTrouble(next) {
  if (next === trouble) return;
  trouble = next;
  [...members].forEach((member) => member.onTrouble(trouble));
}

function onAdvert(advert) {
  onTrouble(null);
  members.forEach((member) => member.onAdvert(advert));
}

/** `member` is `{ onAdvert, onTrouble }`. Gives the function with which it leaves. */
export function joinScan(member) {
  members.add(member);
  stopSource ??= monitorSource.listen({ onAdvert, onTrouble });
  if (trouble) member.onTrouble(trouble);
  return () => {
    if (!members.delete(member) || members.size > 0) return;
    stopSource();
    stopSource = null;
    trouble = null;
  };
}
