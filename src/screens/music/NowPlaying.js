import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SquareButton from '../../components/controls/SquareButton';
import Card from '../../components/layout/Card';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import { pauseMusic, playMusic, skipToNext, skipToPrevious } from '../../services/music/playback';
import { useMusic } from '../../store/music';
import { TOUCH } from '../../styles/tokens';
import TrackProgress from './TrackProgress';

export default function NowPlaying({ tracks }) {
  const [current, isPlaying, problem] = [useMusic('track'), useMusic('isPlaying'), useMusic('problem')];
  const index = Math.max(
    0,
    tracks.findIndex(({ id }) => id === current?.id),
  );
  const { title, durationSec } = tracks[index];
  return (
    <Card role="region" aria-label="Player">
      <View style={{ gap: 4 }}>
        <AppText variant="eyebrow" tone="accentInk">
          Track {index + 1} of {tracks.length}
        </AppText>
        {/* One line, so that the controls stay in place from track to track. */}
        <AppText variant="action" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {durationSec > 0 && <TrackProgress durationSec={durationSec} />}
      <View style={styles.controls}>
        <SquareButton
          icon="play-skip-back"
          label="Previous track"
          size={TOUCH.main}
          onPress={skipToPrevious}
        />
        <PillButton
          kind="gold"
          isMain
          icon={isPlaying ? 'pause' : 'play'}
          aria-label={isPlaying ? 'Pause music' : 'Play music'}
          onPress={isPlaying ? pauseMusic : playMusic}
          style={styles.play}
        />
        <SquareButton icon="play-skip-forward" label="Next track" size={TOUCH.main} onPress={skipToNext} />
      </View>
      {problem && <Notice tone="danger" text={problem} announces />}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: TOUCH.mainGap },
  play: { flex: 1, gap: 0 },
});
