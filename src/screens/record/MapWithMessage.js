import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSize } from '../../components/layout/useSize';
import { useLook } from '../../context/LookContext';
import { dismissPausedStretch } from '../../services/recorder/controls';
import FaultBoundary from './FaultBoundary';
import LiveMap from './LiveMap';
import MessageBanner from './MessageBanner';
import { useMessage } from './useMessage';
import { useMessageAction } from './useMessageAction';

const MARGIN = { side: 12, bottom: 8 };
const MAX_MESSAGE_WIDTH = 560;

// On a phone the sound service announces each cue itself.
const liveRegion = Platform.OS === 'web' ? { 'aria-live': 'polite' } : null;

/** The map, with the message slot along its lower edge. The map centres on what the message leaves uncovered. */
export default function MapWithMessage({ coveredTop, coveredBottom, addedId, onEditObservation }) {
  const { colors } = useLook();
  const [size, onLayout] = useSize();
  const [slotSize, onSlotLayout] = useSize();
  const message = useMessage(addedId);
  const action = useMessageAction(message, { onEditObservation });
  const slotBottom = coveredBottom + MARGIN.bottom;
  const bottom = message && slotSize ? slotBottom + slotSize.height : coveredBottom;
  const insets = useMemo(() => ({ top: coveredTop, bottom }), [coveredTop, bottom]);
  const map = useMemo(() => <LiveMap insets={insets} />, [insets]);
  const room = size && {
    width: Math.min(MAX_MESSAGE_WIDTH, size.width - 2 * MARGIN.side),
    height: size.height - coveredTop - slotBottom,
  };
  return (
    <View onLayout={onLayout} style={{ flex: 1, backgroundColor: colors.mapBlank }}>
      <FaultBoundary part="map" style={[styles.retry, { marginTop: coveredTop, marginBottom: bottom }]}>
        {map}
      </FaultBoundary>
      <View
        testID="message"
        onLayout={onSlotLayout}
        style={[styles.slot, { bottom: slotBottom, width: room?.width }]}
        {...liveRegion}
      >
        {message && room && (
          <MessageBanner
            {...{ message, action, room }}
            onDismiss={message.offer === 'count' ? dismissPausedStretch : undefined}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignSelf: 'center' },
  retry: { flex: 1, justifyContent: 'center', marginHorizontal: MARGIN.side, overflow: 'hidden' },
});
