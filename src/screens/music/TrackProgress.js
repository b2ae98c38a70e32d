import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StepSlider from '../../components/controls/StepSlider';
import AppText from '../../components/text/AppText';
import { SEEK_STEP_SEC } from '../../config/music';
import { seekMusicTo } from '../../services/music/playback';
import { useMusic } from '../../store/music';
import { durationFigure } from '../../utils/units';

export default function TrackProgress({ durationSec }) {
  const positionSec = useMusic('positionSec');
  const [draggedSec, setDraggedSec] = useState(null);
  const [position, duration] = [draggedSec ?? positionSec, durationSec].map(
    (sec) => durationFigure(sec).value,
  );
  return (
    <View style={{ gap: 4 }}>
      <StepSlider
        label="Position in track"
        value={positionSec}
        valueText={`${position} of ${duration}`}
        max={durationSec}
        buttonStep={SEEK_STEP_SEC}
        less={{ label: `Rewind ${SEEK_STEP_SEC} seconds`, icon: 'play-back' }}
        more={{ label: `Forward ${SEEK_STEP_SEC} seconds`, icon: 'play-forward' }}
        onSlide={setDraggedSec}
        onChange={seekMusicTo}
      />
      <View style={styles.times}>
        {[position, duration].map((time, i) => (
          <AppText key={i} variant="note" tone="inkSoft" style={styles.time}>
            {time}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { minWidth: 48, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
