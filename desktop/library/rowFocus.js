const STEPS = { ArrowUp: -1, ArrowDown: 1 };

export const rowButtonId = (tripId) => `open-${tripId}`;

export const focusRow = (tripId) => document.getElementById(rowButtonId(tripId))?.focus();

/** A table's key handler: Up and Down move the focus to the same control in the next row. */
export function moveFocusByArrow(event) {
  const step = STEPS[event.key];
  const row = event.target.closest('[role="row"]');
  if (!step || !row) return;
  event.preventDefault();
  const rows = [...event.currentTarget.querySelectorAll('[role="row"]')];
  const controlsOf = (element) => [...element.querySelectorAll('[role="checkbox"], button')];
  const next = rows[rows.indexOf(row) + step];
  if (!next) return;
  const controls = controlsOf(next);
  (controls[controlsOf(row).indexOf(event.target)] ?? controls.at(-1)).focus();
}
