import { View } from 'react-native';
import Labelled from '../forms/Labelled';
import { useSize } from '../layout/useSize';
import Chip from './Chip';

const listOf = (options) =>
  Array.isArray(options) ? options : Object.entries(options).map(([value, label]) => ({ value, label }));

/** `options` maps values to labels, or lists `{ value, label }`. With `isMultiple`, `value` is a list. */
export default function ChoiceGroup({ label, hint, error, options, value, onChange, isMultiple = false }) {
  const [size, onLayout] = useSize();
  const isChosen = (option) => (isMultiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        onLayout={onLayout}
        style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}
      >
        {listOf(options).map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            maxWidth={size?.width}
            isChosen={isChosen(option.value)}
            onPress={() => onChange(isMultiple ? toggled(option.value) : option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
