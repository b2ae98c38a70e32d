import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import TextField from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Sheet from '../../components/layout/Sheet';
import { OBSERVATION_CATEGORIES } from '../../config/recording';
import { useDialogs } from '../../context/DialogContext';
import { useLook } from '../../context/LookContext';
import { observationFormSchema } from '../../logic/recorder/forms';
import { addObservation } from '../../services/recorder/controls';
import { TOUCH } from '../../styles/tokens';

const CATEGORY_WIDTH = 128;

/** `spot` is when and where the sheet was opened: the rider may have moved on by the time it is filled in. */
export default function ObservationSheet({ spot, onAdded, onClose }) {
  const dialogs = useDialogs();
  const { textScale } = useLook();
  const { control, handleSubmit } = useCheckedForm(observationFormSchema, { text: '' });
  const hasText = useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' });

  const addAs = (category) =>
    handleSubmit(async ({ text }) => {
      await addObservation({ ...spot, category, text });
      onAdded();
    });

  async function close() {
    const question = { title: 'Discard this note?', action: 'Discard note', cancel: 'Keep writing' };
    if (!hasText || (await dialogs.confirm(question))) onClose();
  }

  const buttons = (
    <ButtonRow>
      <PillButton kind="gold" label="Add note only" disabled={!hasText} onPress={addAs('other')} />
      <PillButton label="Cancel" onPress={close} />
    </ButtonRow>
  );
  return (
    <Sheet title="Add observation" onClose={close} footer={buttons}>
      <TextField
        control={control}
        name="text"
        label="Note (optional)"
        hint="One tap on a kind adds it, with your note if you wrote one."
      />
      <View style={styles.categories}>
        {Object.entries(OBSERVATION_CATEGORIES).map(([category, label]) => (
          <PillButton
            key={category}
            isMain
            label={label}
            onPress={addAs(category)}
            style={{ flexGrow: 1, flexBasis: CATEGORY_WIDTH * textScale, flexShrink: 1 }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: TOUCH.mainGap },
});
