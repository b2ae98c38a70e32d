import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StepSlider from '../../components/controls/StepSlider';
import AppText from '../../components/text/AppText';

export default function PercentSlider({ label, value, ...slider }) {
  const [dragged, setDragged] = useState(null);
  const valueText = `${dragged ?? value}%`;
  return (
    <View style={styles.slider}>
      <View style={styles.caption}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="action" tone="accentInk" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <StepSlider {...{ label, value, valueText }} onSlide={setDragged} {...slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { gap: 8, paddingVertical: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  value: { flexShrink: 0 },
});
