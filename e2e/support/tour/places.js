import { button, choose, press } from '../app.js';

/** From Trips, and ends on the activity map. */
export async function activityMap({ page, stopAt }) {
  await press(page, 'Activity map');
  await stopAt('Activity map', '1 trip');
  await choose(page, 'How steep');
  await stopAt(
    'Activity map, how steep',
    page.getByRole('img', { name: 'Map of your routes, coloured by grade' }),
  );
  await choose(page, 'Observations');
  await stopAt('Activity map, observations', 'No dropped kerb');
  await press(page, /^Kerb/);
  await stopAt('A noted place', button(page, 'It is gone'));
  await press(page, 'Leave it as it is');
}
