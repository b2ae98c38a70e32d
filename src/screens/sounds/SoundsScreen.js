import { Platform } from 'react-native';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import { STEEP_RANGE_PCT, VOLUME_RANGE_PCT } from '../../config/sounds';
import { SOUND_KINDS } from '../../logic/sounds/catalogue';
import { playVolumeSample } from '../../services/audio/sounds';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';
import { PrefSwitch } from '../settings/PrefControls';
import PercentSlider from './PercentSlider';
import SlopeSources from './SlopeSources';
import SoundKind from './SoundKind';

async function changeVolume(volumePct) {
  await changePrefs({ soundVolume: volumePct / 100 });
  await playVolumeSample();
}

const Footnote = (props) => <AppText variant="note" tone="inkSoft" {...props} />;

const listKinds = (section) =>
  Object.keys(SOUND_KINDS)
    .filter((pref) => SOUND_KINDS[pref].section === section)
    .map((pref) => <SoundKind key={pref} pref={pref} />);

export default function SoundsScreen({ navigation }) {
  const { soundsOn, soundVolume, steepPct } = usePrefs();
  return (
    <Page title="Awareness sounds" onBack={() => navigation.goBack()}>
      <Card isDivided>
        <PrefSwitch
          icon={soundsOn ? 'volume-high-outline' : 'volume-mute-outline'}
          title="Play sounds"
          detail={
            soundsOn ? 'The speaker button on Record mutes them' : 'Off: only the bell and previews play'
          }
          name="soundsOn"
        />
        <PercentSlider
          label="Volume"
          value={Math.round(soundVolume * 100)}
          {...VOLUME_RANGE_PCT}
          less={{ label: 'Quieter' }}
          more={{ label: 'Louder' }}
          onChange={changeVolume}
        />
        <PrefSwitch
          icon="phone-portrait-outline"
          title="Vibrate"
          detail="Works with sounds off too"
          name="vibrationOn"
        />
      </Card>
      <Section title="Slopes">
        <Card isDivided>
          {listKinds('slopes')}
          <PercentSlider
            label="Chime from a grade of"
            value={steepPct}
            {...STEEP_RANGE_PCT}
            less={{ label: 'Gentler' }}
            more={{ label: 'Steeper' }}
            onChange={(pct) => changePrefs({ steepPct: pct })}
          />
        </Card>
        <Footnote>
          The chime comes after a slope has begun, and can miss one. Silence does not mean that the way is
          level.
        </Footnote>
      </Section>
      <Section title="Where the grade comes from">
        <SlopeSources />
      </Section>
      <Section title="Ahead of you">
        <Card isDivided>
          {listKinds('ahead')}
          <PrefSwitch
            icon="chatbubble-outline"
            title="Speak what is ahead"
            detail="A voice gives the grade, or reads your note"
            name="speakAheadOn"
          />
        </Card>
        <Footnote>
          These come only from your own saved trips. Silence says nothing about the way ahead.
        </Footnote>
      </Section>
      <Section title="Your trip">
        <Card isDivided>{listKinds('trip')}</Card>
        <Footnote>With the screen locked, “GPS lost” may come late.</Footnote>
      </Section>
      <Section title="Battery">
        <Card isDivided>{listKinds('battery')}</Card>
        {Platform.OS === 'ios' && (
          <Footnote>
            An iPhone cannot hear the monitor while locked, so these wait until the screen is on.
          </Footnote>
        )}
      </Section>
      <Section title="To be noticed">
        <Card isDivided>{listKinds('noticed')}</Card>
        <Footnote>
          Others may not hear these. All sounds are advisory, and are only as loud as the media volume of your
          phone.
        </Footnote>
      </Section>
    </Page>
  );
}
