import { useState } from 'react';
import { Image, View } from 'react-native';
import icon from '../../../assets/icons/icon.png';
import PillButton from '../../components/controls/PillButton';
import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import Disclaimer from '../../components/text/Disclaimer';
import { UNIT_CHOICES } from '../../config/prefs';
import { useLook } from '../../context/LookContext';
import { acceptDisclaimer } from '../../services/prefs';
import { RADII } from '../../styles/tokens';
import { PrefChoice } from '../settings/PrefControls';
import FirstDeviceStep from './FirstDeviceStep';

function WelcomeStep({ onAccept }) {
  const { isCrowded, isLow } = useLook();
  // Units must be in sight before the button is, however little of the page shows.
  const isRoomy = !isCrowded && !isLow;
  const units = <PrefChoice name="units" label="Units" options={UNIT_CHOICES} />;
  return (
    <Page
      title="Wheelchair Trip Tracker"
      footer={<PillButton isMain kind="gold" label="I understand" onPress={onAccept} />}
    >
      {!isRoomy && units}
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 16 }}>
        {!isCrowded && (
          <Image source={icon} aria-hidden style={{ width: 72, height: 72, borderRadius: RADII.card }} />
        )}
        <AppText tone="inkSoft">
          Your trips, your battery and your service records. No account, and they stay with you.
        </AppText>
      </View>
      {isRoomy && units}
      <Disclaimer />
    </Page>
  );
}

export default function OnboardingScreen() {
  const [acceptedAt, setAcceptedAt] = useState(null);
  if (!acceptedAt) return <WelcomeStep onAccept={() => setAcceptedAt(Date.now())} />;
  return <FirstDeviceStep onBack={() => setAcceptedAt(null)} onDone={() => acceptDisclaimer(acceptedAt)} />;
}
