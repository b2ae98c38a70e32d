import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import RouteMap from '../map/RouteMap';

/** A map within a page. Its `legend` goes underneath, where it hides none of a fitted route. */
export default function FramedMap({ legend, style, ...map }) {
  const { colors } = useLook();
  const frame = { flexGrow: 1, borderWidth: 1, borderColor: colors.hairline, borderRadius: RADII.card };
  return (
    <View style={[{ gap: 8 }, style]}>
      <RouteMap {...map} style={frame} />
      {legend}
    </View>
  );
}
