import { recordsInBackground } from '../services/location/updates';

/** Null on a phone. */
export const BROWSER_LIMITS = recordsInBackground
  ? null
  : 'In a browser, a trip records only while this page is in front, and no real battery monitor can be heard.';
