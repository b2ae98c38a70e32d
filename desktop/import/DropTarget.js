import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/text/AppText';
import Icon from '../../src/components/text/Icon';
import { useLook } from '../../src/context/LookContext';
import { fromBrowserFile } from '../../src/services/files/pick';
import { RADII } from '../../src/styles/tokens';
import { useWindowEvent } from '../useWindowEvent';

// Left alone, the browser would open a dropped file in place of the app.
const forFiles = (listener) => (event) => {
  if (!event.dataTransfer.types.includes('Files')) return;
  event.preventDefault();
  listener?.(event);
};

/** Makes the whole window take dropped files, and says so while they are held over it. */
export default function DropTarget({ onDrop }) {
  const { colors } = useLook();
  // A drag enters each element before it leaves the last, so the count falls to 0 only outside the window.
  const [enteredCount, setEnteredCount] = useState(0);
  const countBy = (change) => () => setEnteredCount((count) => Math.max(0, count + change));

  function drop({ dataTransfer }) {
    setEnteredCount(0);
    onDrop([...dataTransfer.files].map(fromBrowserFile));
  }

  useWindowEvent('dragenter', forFiles(countBy(1)));
  useWindowEvent('dragleave', forFiles(countBy(-1)));
  useWindowEvent('dragover', forFiles());
  useWindowEvent('drop', forFiles(drop));

  if (enteredCount === 0) return null;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Drop to import"
      style={[styles.cover, { backgroundColor: colors.scrim }]}
    >
      <View style={[styles.frame, { borderColor: colors.accentInk, backgroundColor: colors.panel }]}>
        <Icon name="download-outline" size={56} tone="accentInk" />
        <AppText variant="title">Drop to import</AppText>
        <AppText tone="inkSoft">Trip export files and GPX files</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, padding: 48, pointerEvents: 'none' },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.sheet,
  },
});
