import { View } from 'react-native';
import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import FinalButtons from '../../components/layout/FinalButtons';
import Sheet from '../../components/layout/Sheet';
import AppText from '../../components/text/AppText';
import { countText } from '../../utils/words';

const MAX_LISTED = 50;

function Answers({ yes, no, onAnswer }) {
  return (
    <FinalButtons>
      <ButtonRow>
        <PillButton kind="gold" label={yes} onPress={() => onAnswer(true)} />
        <PillButton label={no} onPress={() => onAnswer(false)} />
      </ButtonRow>
    </FinalButtons>
  );
}

function JoinSheet({ question: { deviceName }, onAnswer, onCancel }) {
  return (
    <Sheet
      title="Is it the same device?"
      onClose={onCancel}
      footer={<Answers yes="Join them" no="Keep both" onAnswer={onAnswer} />}
    >
      <AppText tone="inkSoft">
        The file has a device called “{deviceName}”, and so do you. Joined, they are one device with the trips
        and records of both. Kept apart, the new one gets a number after its name.
      </AppText>
    </Sheet>
  );
}

function Difference({ name, changes }) {
  return (
    <View style={{ gap: 2 }}>
      <AppText variant="strong">{name}</AppText>
      {changes.map((change) => (
        <AppText key={change} variant="note" tone="inkSoft">
          {change}
        </AppText>
      ))}
    </View>
  );
}

function ReplaceSheet({ question: { differences, fileName }, onAnswer, onCancel }) {
  const { length } = differences;
  return (
    <Sheet
      title={`${countText(length, 'record')} ${length === 1 ? 'differs' : 'differ'}`}
      onClose={onCancel}
      footer={<Answers yes="Use the file’s" no="Keep mine" onAnswer={onAnswer} />}
    >
      <AppText tone="inkSoft">
        Choose between your versions and those in {fileName}. Anything new in it is added either way.
      </AppText>
      {differences.slice(0, MAX_LISTED).map((difference, i) => (
        <Difference key={i} {...difference} />
      ))}
      {length > MAX_LISTED && <AppText>And {countText(length - MAX_LISTED, 'other record')}.</AppText>}
    </Sheet>
  );
}

/** A question that an import waits on. Back and Escape cancel the import. */
export default function ImportQuestion(props) {
  return props.question.kind === 'join' ? <JoinSheet {...props} /> : <ReplaceSheet {...props} />;
}
