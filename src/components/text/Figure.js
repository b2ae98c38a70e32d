import { memo } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { fittingScale, widthInEms } from '../../styles/fitting';
import { LETTERING, letteringStyle } from '../../styles/lettering';
import { DASH, figureText } from '../../utils/units';
import AppText from './AppText';

const UNIT_SHARE = 0.42;
const MIN_UNIT_PX = 14;

// A unit grows more slowly than its number.
function unitSizeOf(variant, scale) {
  const { size } = LETTERING[variant];
  return Math.max(MIN_UNIT_PX, scale * UNIT_SHARE * Math.min(size, LETTERING.figureSmall.size + size / 4));
}

const widthOf = (value, unit, variant) => (scale) =>
  widthInEms(value) * LETTERING[variant].size * scale +
  (unit ? widthInEms(` ${unit}`) * unitSizeOf(variant, scale) : 0);

/**
 * A label over a big number. Given its `width`, a long number steps down in size to fit. It is never larger than the
 * `usual` figure would be, which keeps a row alike. A `footnote` keeps its line while it is empty.
 */
function Figure(props) {
  const { label, value, unit = '', note, footnote, usual } = props;
  const { variant = 'figureSmall', tone = 'ink', width = Infinity } = props;
  const { textScale } = useLook();
  const fullScale = usual
    ? fittingScale(textScale, width, widthOf(usual.value, usual.unit, variant))
    : textScale;
  const scale = fittingScale(fullScale, width, widthOf(value, unit, variant));
  const lettering = letteringStyle(variant, scale);
  const { lineHeight } = letteringStyle(variant, Math.min(fullScale, 1.5));
  const unitSize = unitSizeOf(variant, scale);
  const spoken = [value === DASH ? 'not available' : figureText({ value, unit }), note, footnote]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="group" aria-label={`${label}: ${spoken}`}>
      <AppText
        variant="eyebrow"
        tone="inkSoft"
        room={width}
        style={{ lineHeight: letteringStyle('eyebrow', textScale).lineHeight }}
      >
        {label}
      </AppText>
      <AppText
        tone={value === DASH ? 'inkSoft' : tone}
        style={[
          lettering,
          value === DASH && { fontFamily: LETTERING.copy.fontFamily },
          { lineHeight: Math.max(lineHeight, lettering.lineHeight) },
        ]}
      >
        {value}
        {unit ? (
          <AppText variant="strong" tone="inkSoft" style={{ fontSize: unitSize, lineHeight: undefined }}>
            {` ${unit}`}
          </AppText>
        ) : null}
      </AppText>
      {note ? (
        <AppText variant="note" tone="inkSoft">
          {note}
        </AppText>
      ) : null}
      {footnote !== undefined && (
        <AppText
          variant="tab"
          tone="inkSoft"
          style={{ minHeight: letteringStyle('tab', textScale).lineHeight }}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

export default memo(Figure);
