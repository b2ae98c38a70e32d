const SYSTEM_FULL = /ENOSPC|no space|not enough space|out of space|disk is full|quota/i;

// This is all that a browser's SQLite says when the browser refuses it more room.
const UNWRITABLE = /disk I\/O error/;

const DAMAGED = /not a database|disk image is malformed/;

// How SQLite and Expo's native modules word a failure. The error log keeps the rest.
const LIBRARY_WORDS = /Error code \d|Call to function '|Calling the '|Caused by:/;

// What the JavaScript engine throws at a mistake in the app's own code.
const MISTAKES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'];

/** An error's message, in the rider's words where it came from storage or a library. */
export function causeOf({ name, message }) {
  if (SYSTEM_FULL.test(message)) return 'There is not enough free storage. Make some room and try again.';
  if (UNWRITABLE.test(message))
    return 'Storage could not be written, and may be full. Make some room and try again.';
  if (DAMAGED.test(message)) return 'The file that holds your records is damaged.';
  const isInternal = MISTAKES.includes(name) || LIBRARY_WORDS.test(message);
  return isInternal ? 'The phone could not do that just now. Try again.' : message;
}
