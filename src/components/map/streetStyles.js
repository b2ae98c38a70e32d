const fill = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

// Google Maps has no muted type of its own.
const MUTED = [
  { stylers: [{ saturation: -100 }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

const night = (colors) => [
  fill('all', 'geometry', colors.card),
  fill('all', 'labels.text.fill', colors.inkSoft),
  fill('all', 'labels.text.stroke', colors.canvas),
  fill('road', 'geometry', colors.hairline),
  fill('poi.park', 'geometry', colors.okTint),
  fill('water', 'geometry', colors.infoTint),
];

/** MapView's props for a map style on either system. */
export function streetStyle(mapStyle, { isDark, colors }, os) {
  const userInterfaceStyle = isDark ? 'dark' : 'light';
  if (mapStyle === 'satellite') return { mapType: 'hybrid', customMapStyle: [], userInterfaceStyle };
  const isMuted = mapStyle === 'muted';
  if (os === 'ios') return { mapType: isMuted ? 'mutedStandard' : 'standard', userInterfaceStyle };
  return {
    mapType: 'standard',
    customMapStyle: [...(isDark ? night(colors) : []), ...(isMuted ? MUTED : [])],
    userInterfaceStyle,
  };
}
