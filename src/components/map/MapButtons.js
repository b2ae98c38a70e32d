import { useState } from 'react';
import { View } from 'react-native';
import SquareButton from '../controls/SquareButton';

const ARROWS = [
  { icon: 'arrow-back', label: 'Move map west', x: -1, y: 0 },
  { icon: 'arrow-up', label: 'Move map north', x: 0, y: -1 },
  { icon: 'arrow-down', label: 'Move map south', x: 0, y: 1 },
  { icon: 'arrow-forward', label: 'Move map east', x: 1, y: 0 },
];

/** Everything that a drag or a pinch does, as buttons. */
export default function MapButtons({ view, follows }) {
  const [showsArrows, setShowsArrows] = useState(false);
  const arrows = [
    ...ARROWS.map(({ x, y, ...button }) => ({ ...button, onPress: () => view.pan(x, y), repeats: true })),
    { icon: 'checkmark', label: 'Done moving map', onPress: () => setShowsArrows(false) },
  ];
  const whenMoved = [
    { icon: 'move', label: 'Move map', onPress: () => setShowsArrows(true) },
    { icon: follows ? 'locate' : 'scan', label: follows ? 'Follow me' : 'Fit route', onPress: view.reset },
  ];
  const zooms = [
    { icon: 'remove', label: 'Zoom out', onPress: view.zoomOut, repeats: true },
    { icon: 'add', label: 'Zoom in', onPress: view.zoomIn, repeats: true },
  ];
  const buttons = showsArrows ? arrows : [...(view.isMoved ? whenMoved : []), ...zooms];
  return (
    <View style={{ flexDirection: 'row', gap: 4, marginLeft: 'auto' }}>
      {buttons.map((button) => (
        <SquareButton key={button.label} tone="ink" {...button} />
      ))}
    </View>
  );
}
