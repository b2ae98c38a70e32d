import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { groundMetresPerPixel, scaleBar } from '../../logic/map/camera';
import AppText from '../text/AppText';

const MAX_WIDTH = 84;

export default function ScaleBar({ camera, units }) {
  const { colors } = useLook();
  const { width, text } = scaleBar(groundMetresPerPixel(camera), MAX_WIDTH, units);
  return (
    <View accessible role="img" aria-label={`Map scale: ${text}`} style={{ marginLeft: 4 }}>
      <AppText variant="tab" tone="inkSoft">
        {text}
      </AppText>
      <View style={{ width, height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.inkSoft }} />
    </View>
  );
}
