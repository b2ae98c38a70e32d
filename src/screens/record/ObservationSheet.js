import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import TextField from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Sheet from '../../components/layout/Sheet';
import { useSize } from '../../components/layout/useSize';
import { OBSERVATION_CATEGORIES } from '../../config/recording';
import { useDialogs } from '../../context/DialogContext';
import { TextScale, useLook } from '../../context/LookContext';
import { observationSchema } from '../../logic/records/trip';
import { addObservation } from '../../services/recorder/controls';
import { useRecorder } from '../../store/recorder';
import { TOUCH } from '../../styles/tokens';

const KINDS = Object.entries(OBSERVATION_CATEGORIES);
const KIND_WIDTH_AT_USUAL_SIZE = 96;
const HINT = 'One tap on a kind adds it, with your note if you wrote one.';

const noteSchema = observationSchema.pick({ text: true });

// All of them stay in sight: two abreast, or in one row on a phone lying flat.
function Kinds({ onPick }) {
  const { isLow } = useLook();
  const [size, onLayout] = useSize();
  const columns = isLow ? KINDS.length : 2;
  const width = size && Math.floor((size.width - TOUCH.mainGap * (columns - 1)) / columns);
  return (
    <View onLayout={onLayout} style={styles.kinds}>
      <TextScale max={width ? width / KIND_WIDTH_AT_USUAL_SIZE : 1}>
        {KINDS.map(([category, label]) => (
          <PillButton
            key={category}
            isMain
            label={label}
            onPress={onPick(category)}
            style={[styles.kind, { flexBasis: isLow ? 0 : '40%' }]}
          />
        ))}
      </TextScale>
    </View>
  );
}

/** `t` is when the sheet was opened: the rider may have moved on by the time it is filled in. */
export default function ObservationSheet({ t, onAdded, onEditLast, onClose }) {
  const dialogs = useDialogs();
  const { isLow, isCrowded } = useLook();
  const hasLast = useRecorder(({ lastObservation }) => Boolean(lastObservation));
  const { control, handleSubmit } = useCheckedForm(noteSchema, { text: '' });
  const hasText = useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' });

  const addAs = (category) =>
    handleSubmit(async ({ text }) => {
      onAdded(await addObservation({ t, category, text }));
      onClose();
    });

  async function close() {
    const question = { title: 'Discard this note?', action: 'Discard note', cancel: 'Keep writing' };
    if (!hasText || (await dialogs.confirm(question))) onClose();
  }

  const buttons = (
    <ButtonRow>
      {hasLast && !hasText ? (
        <PillButton label="Edit last one" onPress={onEditLast} />
      ) : (
        <PillButton kind="gold" label="Add note only" disabled={!hasText} onPress={addAs('other')} />
      )}
      <PillButton label="Cancel" onPress={close} />
    </ButtonRow>
  );
  return (
    <Sheet isForRiding title="Add observation" onClose={close} footer={buttons}>
      <TextField
        control={control}
        name="text"
        label="Note (optional)"
        hint={isLow || isCrowded ? undefined : HINT}
      />
      <Kinds onPick={addAs} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: TOUCH.mainGap },
  kind: { flexGrow: 1, paddingHorizontal: 4 },
});
