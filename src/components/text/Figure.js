import { memo } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { LETTERING, letteringStyle } from '../../styles/lettering';
import { DASH, figureText } from '../../utils/units';
import AppText from './AppText';

// Generous widths of Inter's characters, as shares of the font size.
const DIGIT_WIDTH = 0.64;
const MARK_WIDTH = 0.28;
const UNIT_SHARE = 0.42;
const MIN_UNIT_PX = 14;

const widthInEms = (text) =>
  [...text].reduce((ems, sign) => ems + ('.: /'.includes(sign) ? MARK_WIDTH : DIGIT_WIDTH), 0);

function fittingScale(variant, textScale, width, value, unit) {
  const { size } = LETTERING[variant];
  const unitWidth =
    widthInEms(`${unit} `) * Math.max(MIN_UNIT_PX, size * UNIT_SHARE * Math.min(1, 26 / size + 0.25));
  const fits = (width - (unit ? unitWidth : 0)) / (widthInEms(value) * size);
  // Whole steps, so that a figure does not shiver as its digits change.
  return Math.min(textScale, Math.max(0.5, Math.floor(fits * 10) / 10));
}

/** A label over a big number. Given its `width`, a long number steps down in size to fit. */
function Figure({ label, value, unit = '', note, variant = 'figureSmall', tone = 'ink', width = Infinity }) {
  const { textScale } = useLook();
  const lettering = letteringStyle(variant, fittingScale(variant, textScale, width, value, unit));
  const { lineHeight } = letteringStyle(variant, Math.min(textScale, 1.5));
  const unitSize = Math.max(
    MIN_UNIT_PX,
    lettering.fontSize * UNIT_SHARE * Math.min(1, 26 / LETTERING[variant].size + 0.25),
  );
  const spoken = [value === DASH ? 'not available' : figureText({ value, unit }), note]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="group" aria-label={`${label}: ${spoken}`}>
      <AppText variant="eyebrow" tone="inkSoft">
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
    </View>
  );
}

export default memo(Figure);
