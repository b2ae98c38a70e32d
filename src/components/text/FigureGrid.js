import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { useSize } from '../layout/useSize';
import Figure from './Figure';

const GAP = 12;

/** Figures in as many of `columns` as the width and the rider's text size allow. */
export default function FigureGrid({ figures, columns = 2, minCellWidth = 84, variant }) {
  const { textScale } = useLook();
  const [size, onLayout] = useSize();
  const roomFor = size
    ? Math.floor((size.width + GAP) / (minCellWidth * Math.min(textScale, 1.6) + GAP))
    : columns;
  const count = Math.max(1, Math.min(columns, roomFor));
  const width = size ? Math.floor((size.width - GAP * (count - 1)) / count) : undefined;
  const cell = { width: width ?? `${Math.floor(100 / count)}%` };
  return (
    <View
      onLayout={onLayout}
      style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, columnGap: size ? GAP : 0 }}
    >
      {figures.map((figure) => (
        <View key={figure.label} style={cell}>
          <Figure variant={variant} width={width} {...figure} />
        </View>
      ))}
    </View>
  );
}
