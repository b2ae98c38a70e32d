import { test } from './support/app.js';
import { anAgeingBattery } from './support/tour/battery.js';
import { withNoRecords, withRecords } from './support/tour/keeping.js';
import { restoring } from './support/tour/restoring.js';
import { aTrip, firstRun } from './support/tour/riding.js';
import { PHONE_SIZES, walkTour } from './support/tour/walk.js';

const CHAPTERS = {
  'the first run': firstRun,
  'a trip with a monitor': aTrip,
  'with no records': withNoRecords,
  'an ageing battery': anAgeingBattery,
  'with records': withRecords,
  'restoring a backup': restoring,
};

test.describe.configure({ mode: 'parallel' });

walkTour(test.extend({ appUrl: '/' }), CHAPTERS, PHONE_SIZES);
