import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useLook } from '../../context/LookContext';
import { GRADE_CASING } from '../../styles/tokens';
import AppText from '../text/AppText';

// Every mark is this square, centred on its position. A pin stands on the centre.
export const MARK_SIZE = 84;

const DARK = GRADE_CASING.color;

const PLACE_GLYPHS = {
  noted: 'M-3.5 6 V-5.5 H5 L2.5 -2.5 L5 0.5 H-3.5',
  slope: 'M-6 4 H5 V-4.5 Z',
};

// Smaller than a pin and with no colour, so that today's ride stands out.
function Place({ kind, isSilenced, colors }) {
  const ink = isSilenced ? colors.outline : colors.ink;
  return (
    <>
      <Circle r={11} fill={colors.panel} stroke={ink} strokeWidth={1.5} />
      <Path d={PLACE_GLYPHS[kind]} fill={ink} stroke={ink} strokeWidth={1.2} strokeLinejoin="round" />
      {isSilenced && <Path d="M-8 -8 L8 8" stroke={colors.ink} strokeWidth={1.5} />}
    </>
  );
}

function Shape({ kind, headingDeg, number, isSilenced, colors }) {
  if (kind in PLACE_GLYPHS) return <Place {...{ kind, isSilenced, colors }} />;
  if (kind === 'focus') return <Circle r={16} fill="none" stroke={colors.accentInk} strokeWidth={4} />;
  if (kind === 'start') return <Circle r={7} fill="#FFFFFF" stroke={DARK} strokeWidth={4} />;
  if (kind === 'end')
    return (
      <Rect
        x={-8}
        y={-8}
        width={16}
        height={16}
        rx={4}
        fill={colors.accentSheen}
        stroke={DARK}
        strokeWidth={4}
      />
    );
  if (kind === 'pin') {
    return (
      <>
        <Path
          d="M0 -3 L-9 -15 A14 14 0 1 1 9 -15 Z"
          fill={colors.panel}
          stroke={colors.ink}
          strokeWidth={1.5}
        />
        {!number && (
          <Path
            d="M-5 -18 V-32 H6 L3 -28 L6 -24 H-5"
            fill={colors.ink}
            stroke={colors.ink}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
      </>
    );
  }
  return (
    <>
      <Circle r={24} fill={colors.accent} opacity={0.22} />
      <Circle r={14} fill={colors.accentSheen} stroke={DARK} strokeWidth={3} />
      {headingDeg === null ? (
        <Circle r={4.5} fill={DARK} />
      ) : (
        <Path d="M0 -8 L6 7 L0 3.5 L-6 7 Z" fill={DARK} transform={`rotate(${headingDeg})`} />
      )}
    </>
  );
}

/** `kind` is start, end, pin, focus, rider, or a remembered place: noted or slope. A pin shows its `number`, or else a flag. */
export default function MapMark({ kind, headingDeg = null, number, isSilenced }) {
  const { colors } = useLook();
  return (
    // A street map's marker takes its size from one native child.
    <View collapsable={false} style={styles.square}>
      <Svg width={MARK_SIZE} height={MARK_SIZE}>
        <G transform={`translate(${MARK_SIZE / 2} ${MARK_SIZE / 2})`}>
          <Shape {...{ kind, headingDeg, number, isSilenced, colors }} />
        </G>
      </Svg>
      {number ? (
        <AppText variant="tab" style={styles.number}>
          {number}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: MARK_SIZE, height: MARK_SIZE },
  number: { position: 'absolute', top: 8, left: 0, right: 0, textAlign: 'center' },
});
