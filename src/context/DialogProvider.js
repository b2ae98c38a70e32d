import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import ButtonRow from '../components/controls/ButtonRow';
import PillButton from '../components/controls/PillButton';
import Sheet from '../components/layout/Sheet';
import AppText from '../components/text/AppText';
import { LOW_BELOW_HEIGHT } from '../styles/tokens';
import { DialogContext } from './DialogContext';
import { SheetStack } from './SheetStack';

function Question({ title, text, choices, cancel = 'Cancel', onAnswer }) {
  const isLow = useWindowDimensions().height < LOW_BELOW_HEIGHT;
  const buttons = [...choices, { value: null, label: cancel }].map(({ value, label, kind }) => (
    <PillButton key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
  ));
  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(null)}
      footer={isLow ? <ButtonRow isMain>{buttons}</ButtonRow> : buttons}
    >
      {text ? <AppText tone="inkSoft">{text}</AppText> : null}
    </Sheet>
  );
}

export default function DialogProvider({ children }) {
  const [waiting, setWaiting] = useState([]);
  const dialogs = useMemo(() => {
    const choose = (question) =>
      new Promise((resolve) => setWaiting((all) => [...all, { question, resolve }]));
    return {
      choose,
      confirm: async ({ action, kind = 'danger', ...question }) =>
        (await choose({ ...question, choices: [{ value: true, label: action, kind }] })) === true,
      tell: (message) => choose({ ...message, choices: [], cancel: 'OK' }),
    };
  }, []);

  const [current] = waiting;
  function answer(value) {
    setWaiting((all) => all.filter((other) => other !== current));
    current.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      <SheetStack>
        {children}
        {current && <Question {...current.question} onAnswer={answer} />}
      </SheetStack>
    </DialogContext>
  );
}
