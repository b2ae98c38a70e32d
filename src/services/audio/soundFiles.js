import bell from '../../../assets/sounds/bell.wav';
import climb from '../../../assets/sounds/climb.wav';
import descent from '../../../assets/sounds/descent.wav';
import gpsBack from '../../../assets/sounds/gpsBack.wav';
import gpsLost from '../../../assets/sounds/gpsLost.wav';
import lowBattery from '../../../assets/sounds/lowBattery.wav';
import monitorBack from '../../../assets/sounds/monitorBack.wav';
import monitorLost from '../../../assets/sounds/monitorLost.wav';
import moving from '../../../assets/sounds/moving.wav';
import movingWhilePaused from '../../../assets/sounds/movingWhilePaused.wav';
import pause from '../../../assets/sounds/pause.wav';
import progress from '../../../assets/sounds/progress.wav';
import resume from '../../../assets/sounds/resume.wav';
import start from '../../../assets/sounds/start.wav';
import stop from '../../../assets/sounds/stop.wav';

export const SOUND_FILES = {
  bell,
  climb,
  descent,
  gpsBack,
  gpsLost,
  lowBattery,
  monitorBack,
  monitorLost,
  moving,
  movingWhilePaused,
  pause,
  progress,
  resume,
  start,
  stop,
};
