import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { useLook } from '../../context/LookContext';
import { fieldBox, fieldText } from './fieldStyle';
import Labelled from './Labelled';

/** A form's text field. Other props, such as `inputMode` and `multiline`, go to the input. */
export default function TextField({ control, name, label, hint, style, ...input }) {
  const look = useLook();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error?.message} style={style}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        allowFontScaling={false}
        keyboardAppearance={look.isDark ? 'dark' : 'light'}
        placeholderTextColor={look.colors.inkSoft}
        style={[
          fieldBox(look, error),
          fieldText(look),
          { paddingHorizontal: 14, paddingVertical: 12 },
          input.multiline && { minHeight: 96, textAlignVertical: 'top' },
        ]}
        {...input}
      />
    </Labelled>
  );
}
