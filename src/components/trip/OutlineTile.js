import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '../../context/LookContext';
import { fitCamera, toPixel } from '../../logic/map/camera';
import { decodeOutline } from '../../logic/sketch/sketch';
import { RADII } from '../../styles/tokens';

const SIZE = { width: 64, height: 64 };
const FRAME = { ...SIZE, top: 0 };
const MARGIN_PX = 10;

function pathOf(lines) {
  const camera = fitCamera(lines, FRAME, MARGIN_PX);
  const pixelText = (position) => {
    const { x, y } = toPixel(camera, FRAME, position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(pixelText).join('L')}`).join('');
}

/** The shape of a trip's route, small enough for a list. */
export default function OutlineTile({ outline }) {
  const { colors } = useLook();
  return (
    <View aria-hidden style={[SIZE, { borderRadius: RADII.tile, backgroundColor: colors.accentTint }]}>
      <Svg {...SIZE}>
        <Path
          d={pathOf(decodeOutline(outline))}
          fill="none"
          stroke={colors.accentInk}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
