import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContext } from '../../context/DialogContext';
import { useLook } from '../../context/LookContext';
import { SheetStack } from '../../context/SheetStack';
import { TOUCH } from '../../styles/tokens';
import { causeOf } from '../../utils/failure';
import PillButton from '../controls/PillButton';
import AppText from '../text/AppText';
import FinalButtons from './FinalButtons';
import Sheet from './Sheet';

function Question({ title, text, choices, cancel = 'Cancel', onAnswer }) {
  const { isLow } = useLook();
  const flow = [styles.buttons, isLow && styles.row];
  const share = (flex) => isLow && { flex };
  const buttonOf = ({ value, label, kind }) => (
    <PillButton key={label} label={label} kind={kind} onPress={() => onAnswer(value)} style={share(1)} />
  );
  const buttons = (
    <View style={flow}>
      {choices.length > 0 && (
        <FinalButtons style={[flow, share(choices.length)]}>{choices.map(buttonOf)}</FinalButtons>
      )}
      <View style={[flow, share(1)]}>{buttonOf({ value: null, label: cancel })}</View>
    </View>
  );
  return (
    <Sheet title={title} onClose={() => onAnswer(null)} footer={buttons}>
      {text ? <AppText tone="inkSoft">{text}</AppText> : null}
    </Sheet>
  );
}

let askedCount = 0;

/** `onFailure` hears of each error that a control shows to the rider. */
export default function DialogProvider({ onFailure, children }) {
  const [waiting, setWaiting] = useState([]);
  const dialogs = useMemo(() => {
    function choose(question) {
      const key = askedCount++;
      return new Promise((resolve) => setWaiting((all) => [...all, { key, question, resolve }]));
    }
    const tell = (message) => choose({ ...message, choices: [], cancel: 'OK' });
    return {
      choose,
      confirm: async ({ action, kind = 'danger', ...question }) =>
        (await choose({ ...question, choices: [{ value: true, label: action, kind }] })) === true,
      tell,
      tellFailure(error, title = 'That did not work') {
        onFailure?.(error);
        return tell({ title, text: causeOf(error) });
      },
    };
  }, [onFailure]);

  const [current] = waiting;
  function answer(value) {
    setWaiting((all) => all.filter((other) => other !== current));
    current.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      <SheetStack>
        {children}
        {current && <Question key={current.key} {...current.question} onAnswer={answer} />}
      </SheetStack>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: TOUCH.mainGap },
  row: { flexDirection: 'row' },
});
