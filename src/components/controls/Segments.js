import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import AppText from '../text/AppText';
import Tappable from './Tappable';

/** Chooses a view from `options`, `{ name, label }`, where `name` is spoken. Narrower than chips, to fit on one line. */
export default function Segments({ label, options, chosen, onChoose }) {
  const { colors, outlineWidth } = useLook();
  const frameOf = (option) => ({
    borderWidth: outlineWidth,
    borderColor: option === chosen ? colors.accentEdge : colors.outline,
    backgroundColor: option === chosen ? colors.accent : colors.well,
  });
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Tappable
          key={option.name}
          role="radio"
          aria-label={option.name}
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.button, frameOf(option)]}
        >
          <AppText variant="button" tone={option === chosen ? 'onAccent' : 'ink'}>
            {option.label ?? option.name}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.tile,
  },
});
