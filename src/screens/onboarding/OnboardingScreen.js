import { useState } from 'react';
import { changePrefs } from '../../services/prefs';
import FirstDeviceStep from './FirstDeviceStep';
import WelcomeStep from './WelcomeStep';

export default function OnboardingScreen() {
  const [acceptedAt, setAcceptedAt] = useState(null);
  if (!acceptedAt) return <WelcomeStep onAccept={() => setAcceptedAt(Date.now())} />;
  return (
    <FirstDeviceStep
      onBack={() => setAcceptedAt(null)}
      onDone={() => changePrefs({ disclaimerAcceptedAt: acceptedAt })}
    />
  );
}
