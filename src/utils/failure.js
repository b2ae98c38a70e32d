const SYSTEM_FULL = /ENOSPC|no space|not enough space|out of space|disk is full|quota/i;

// This is all that a browser's SQLite says when the browser refuses it more room.
const UNWRITABLE = /disk I\/O error/;

/** An error's message, in the rider's words where the cause is storage. */
export function causeOf({ message }) {
  if (SYSTEM_FULL.test(message)) return 'There is not enough free storage. Make some room and try again.';
  if (UNWRITABLE.test(message))
    return 'Storage could not be written, and may be full. Make some room and try again.';
  return message;
}
