import { View } from 'react-native';
import SquareButton from '../controls/SquareButton';
import DayInput from './DayInput';
import Labelled from './Labelled';

/** Picks a YYYY-MM-DD day. With `isOptional` it can be cleared to null. */
export default function DayPicker({ label, hint, error, value, onChange, isOptional = false, style }) {
  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
        <DayInput label={label} value={value} onChange={onChange} hasError={Boolean(error)} />
        {isOptional && value ? (
          <SquareButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Labelled>
  );
}
