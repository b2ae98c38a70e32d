import { useState } from 'react';
import PillButton from '../../src/components/controls/PillButton';
import Section from '../../src/components/layout/Section';
import Sheet from '../../src/components/layout/Sheet';
import AppText from '../../src/components/text/AppText';
import Disclaimer from '../../src/components/text/Disclaimer';
import { THEME_CHOICES, UNIT_CHOICES } from '../../src/config/prefs';
import { PrefChoice } from '../../src/screens/settings/PrefControls';
import ExportButtons from '../../src/screens/transfer/ExportButtons';
import { exportTrips } from '../../src/services/transfer/exportTrips';

const BACKUP = [{ format: 'export', label: 'Export everything' }];

export default function SettingsSheet({ onClose }) {
  const [showsDisclaimer, setShowsDisclaimer] = useState(false);
  const closeDisclaimer = () => setShowsDisclaimer(false);
  return (
    <Sheet
      title="Settings"
      onClose={onClose}
      footer={<PillButton kind="gold" label="Done" onPress={onClose} />}
    >
      <PrefChoice name="units" label="Units" options={UNIT_CHOICES} />
      <PrefChoice name="theme" label="Theme" options={THEME_CHOICES} />
      <Section title="Your library">
        <AppText variant="note" tone="inkSoft">
          Your trips stay on this computer, in this browser’s storage, and clearing its site data removes
          them. An export file keeps a copy, with your folders.
        </AppText>
        <ExportButtons formats={BACKUP} onExport={(format, task) => exportTrips(format, null, task)} />
      </Section>
      <Section title="Keyboard">
        <AppText variant="note" tone="inkSoft">
          Ctrl+O (⌘O on a Mac) imports. Up and Down move through the list, Space selects, Enter opens a trip,
          and Escape goes back.
        </AppText>
      </Section>
      <PillButton
        icon="information-circle-outline"
        label="Disclaimer"
        onPress={() => setShowsDisclaimer(true)}
      />
      {showsDisclaimer && (
        <Sheet
          title="Disclaimer"
          onClose={closeDisclaimer}
          footer={<PillButton label="Back" onPress={closeDisclaimer} />}
        >
          <Disclaimer />
        </Sheet>
      )}
    </Sheet>
  );
}
