import { test } from './support/desktop.js';
import { theLibrary } from './support/tour/desk.js';
import { walkTour } from './support/tour/walk.js';

const SIZES = { smallWindow: { width: 900, height: 600 }, laptop: { width: 1280, height: 800 } };

walkTour(
  test.extend({ appUrl: ({ launcher }, run) => run(launcher.url) }),
  { 'the desktop': theLibrary },
  SIZES,
);
