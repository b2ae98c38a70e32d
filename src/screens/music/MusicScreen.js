import { useRef, useState } from 'react';
import { View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import PageList from '../../components/layout/PageList';
import Section from '../../components/layout/Section';
import Notice from '../../components/text/Notice';
import { importMusic } from '../../services/music/library';
import { useTracks } from '../../store/music';
import { useCoveredBatteryWarning, useShownMonitor } from '../../store/power';
import { countText } from '../../utils/words';
import NowPlaying from './NowPlaying';
import TrackRow from './TrackRow';

const NO_MUSIC = 'No music yet. Import your own audio files, and they will play on while you record.';

function ImportOutcome({ addedCount, refused }) {
  return (
    <>
      {addedCount > 0 && <Notice tone="ok" title={`${countText(addedCount, 'track')} added`} announces />}
      {refused.map(({ name, reason, isRepeat }, i) => (
        <Notice
          key={i}
          tone={isRepeat ? 'info' : 'danger'}
          title={`${name} was not added`}
          text={reason}
          announces
        />
      ))}
    </>
  );
}

/** For a screen that covers the gauge. It shows only while the charge is low. */
function LowChargeStrip() {
  const { isLinked } = useShownMonitor();
  const warning = useCoveredBatteryWarning();
  return isLinked && warning ? <Notice icon="battery-dead" {...warning} /> : null;
}

export default function MusicScreen({ navigation }) {
  const query = useTracks();
  const list = useRef(null);
  const [isImporting, setIsImporting] = useState(false);
  const [outcome, setOutcome] = useState(null);

  async function importFiles() {
    setIsImporting(true);
    setOutcome(null);
    try {
      setOutcome(await importMusic());
      // The outcome stands above the playlist.
      list.current?.scrollToOffset({ offset: 0, animated: false });
    } finally {
      setIsImporting(false);
    }
  }

  const footer = (
    <>
      <LowChargeStrip />
      <PillButton
        icon="add"
        kind={query.data?.length ? 'plain' : 'gold'}
        label={isImporting ? 'Importing…' : 'Import audio files'}
        disabled={isImporting}
        onPress={importFiles}
      />
    </>
  );

  return (
    <Page title="Music" onBack={() => navigation.goBack()} scrolls={false} footer={footer}>
      <Loaded query={query}>
        {(tracks) => (
          <PageList
            ref={list}
            data={tracks}
            renderItem={({ item }) => <TrackRow track={item} />}
            ListHeaderComponent={
              <View style={{ gap: 16 }}>
                {tracks.length > 0 && <NowPlaying tracks={tracks} />}
                {outcome && <ImportOutcome {...outcome} />}
                {tracks.length > 0 && <Section title="Playlist" />}
              </View>
            }
            ListEmptyComponent={<EmptyState icon="musical-notes-outline" text={NO_MUSIC} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
