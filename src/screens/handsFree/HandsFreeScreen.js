import { useState } from 'react';
import { Platform, View } from 'react-native';
import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import Icon from '../../components/text/Icon';
import { useAnnouncement } from '../../components/text/useAnnouncement';
import { OBSERVATION_CATEGORIES } from '../../config/recording';
import { useLook } from '../../context/LookContext';
import { linkTo } from '../../logic/handsFree';
import { copyLink } from '../../services/handsFree';
import { PrefSwitch } from '../settings/PrefControls';

const TRIP_LINKS = [
  { path: 'start', icon: 'radio-button-on', title: 'Start a trip' },
  { path: 'pause', icon: 'pause-outline', title: 'Pause' },
  { path: 'resume', icon: 'play-outline', title: 'Resume' },
];

const NOTE_LINKS = Object.entries(OBSERVATION_CATEGORIES).map(([category, title]) => ({
  path: `note/${category}`,
  icon: 'location-outline',
  title,
}));

const HOW_TO_USE = Platform.select({
  ios: 'In the Shortcuts app, add an “Open URLs” action and paste the link. Run it with Siri, a tag, Back Tap or a switch.',
  android: 'Write the link to an NFC tag, or paste it into an automation app that can open a link.',
  default:
    'Paste the link into a voice shortcut, a tag or a switch. Links work on a phone, and not in a browser.',
});

export default function HandsFreeScreen({ navigation }) {
  // At large sizes a link is wider than the screen, and copying it needs no reading.
  const { isCrowded } = useLook();
  const [copiedPath, setCopiedPath] = useState(null);
  useAnnouncement(copiedPath && `Copied ${linkTo(copiedPath)}`);

  const listLinks = (links) =>
    links.map(({ path, ...row }) => (
      <ListRow
        key={path}
        {...row}
        detail={isCrowded ? null : linkTo(path).replace('//', '//\u200B')}
        aria-label={`Copy the link: ${row.title}`}
        trailing={
          path === copiedPath ? (
            <View>
              <Badge tone="ok" label="Copied" />
            </View>
          ) : (
            <Icon name="copy-outline" tone="inkSoft" />
          )
        }
        onPress={() => copyLink(linkTo(path)).then(() => setCopiedPath(path))}
      />
    ));

  return (
    <Page title="Hands-free" onBack={() => navigation.goBack()}>
      <Card>
        <PrefSwitch
          icon="mic-outline"
          title="Act on links"
          detail="Any app or web page can open one. None can stop, discard or delete a trip"
          name="handsFreeOn"
        />
      </Card>
      <AppText tone="inkSoft">Press a link below to copy it. {HOW_TO_USE}</AppText>
      <Section title="Your trip">
        <Card isDivided>{listLinks(TRIP_LINKS)}</Card>
      </Section>
      <Section title="Note a place">
        <Card isDivided>{listLinks(NOTE_LINKS)}</Card>
        <AppText variant="note" tone="inkSoft">
          A link opens the app, so a locked phone may ask to be unlocked first. Turn on awareness sounds to
          hear that it worked.
        </AppText>
      </Section>
    </Page>
  );
}
