import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOVE_STEPS } from '../../config/corrections';
import { addGap, edgesOf, moveEnd, moveGapEdge, moveStart } from '../../logic/corrections/edits';
import { without } from '../../logic/corrections/ranges';
import { rulerText, stepChoices } from '../../logic/corrections/wording';
import { TOUCH } from '../../styles/tokens';
import ChoiceGroup from '../controls/ChoiceGroup';
import PillButton from '../controls/PillButton';
import SquareButton from '../controls/SquareButton';
import Card from '../layout/Card';
import Section from '../layout/Section';
import { useSize } from '../layout/useSize';
import Figure from '../text/Figure';

/** `moved(move)` gives the ranges that a press would leave out, or null if it can go no further. */
function Edge({ label, name = label, text, step, moved, onChange }) {
  const [size, onLayout] = useSize();
  const button = (icon, way, next) => (
    <SquareButton
      repeats
      icon={icon}
      size={TOUCH.main}
      label={`${name} ${way}`}
      disabled={!next}
      onPress={() => onChange(next)}
    />
  );
  return (
    <View style={styles.edge}>
      {button('remove', 'earlier', moved(-step))}
      <View aria-live="polite" onLayout={onLayout} style={styles.reading}>
        <Figure label={label} value={text} width={size?.width} />
      </View>
      {button('add', 'later', moved(step))}
    </View>
  );
}

/** Moves the trip's start and end, and the edges of each gap between them. */
export default function EdgeButtons({ recording, leftOut, units, onChange }) {
  const { ruler } = recording;
  const [step, setStep] = useState(MOVE_STEPS[ruler.kind][1]);
  const edges = edgesOf(ruler, leftOut);
  if (!edges) return null;

  const at = (value) => ({ text: rulerText(recording, value, units, step), step, onChange });
  const gapSection = (gap, i) => {
    const name = edges.gaps.length > 1 ? `Stretch ${i + 1}` : 'Stretch';
    const moving = (edge) => (move) => moveGapEdge(ruler, leftOut, gap, edge, move);
    const putBack = () => onChange(without(leftOut, [gap]));
    return (
      <Section
        key={i}
        title={`${name} left out`}
        action={
          <SquareButton
            icon="arrow-undo-outline"
            label={`Put ${name.toLowerCase()} back`}
            onPress={putBack}
          />
        }
      >
        <Card style={{ padding: 12 }}>
          <Edge label="From" name={`${name} from`} {...at(gap.from)} moved={moving('from')} />
          <Edge label="To" name={`${name} to`} {...at(gap.to)} moved={moving('to')} />
        </Card>
      </Section>
    );
  };
  return (
    <>
      <Edge label="Start" {...at(edges.start)} moved={(move) => moveStart(ruler, leftOut, move)} />
      <Edge label="End" {...at(edges.end)} moved={(move) => moveEnd(ruler, leftOut, move)} />
      <ChoiceGroup
        label="Each press moves"
        options={stepChoices(ruler, units)}
        value={step}
        onChange={setStep}
      />
      {edges.gaps.map(gapSection)}
      <PillButton
        icon="cut-outline"
        label="Leave out a stretch"
        onPress={() => onChange(addGap(ruler, leftOut, step))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edge: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  reading: { flex: 1, alignItems: 'center' },
});
