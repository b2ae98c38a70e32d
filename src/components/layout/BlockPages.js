import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { outOfReach } from '../../context/SheetStack';
import { dealPages } from '../../logic/glance/pages';
import { RADII, TOUCH } from '../../styles/tokens';
import Tappable from '../controls/Tappable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

const GAP = 8;

const TURN_SIZE = TOUCH.min + GAP;

/** The width that a block can count on. The turn button stands beside the blocks, or under them on a phone lying flat. */
export function useBlockWidth(roomWidth) {
  const { isCrowded, isLow } = useLook();
  return roomWidth - (isCrowded && !isLow ? TURN_SIZE : 0);
}

function TurnButton({ number, count, onPress }) {
  const { colors, outlineWidth, isLow } = useLook();
  const frame = { borderWidth: outlineWidth, borderColor: colors.outline, backgroundColor: colors.well };
  return (
    <Tappable
      aria-label={`More figures, ${number}/${count}`}
      onPress={onPress}
      style={[styles.turn, frame, isLow && styles.row]}
    >
      {isLow && <AppText variant="status">More</AppText>}
      <Icon name="chevron-forward" size={26} tone="accentInk" />
      <AppText variant="tab" tone="inkSoft">{`${number}/${count}`}</AppText>
    </Tappable>
  );
}

/** Shows as many of its children as fit whole in `maxHeight`, and a button that turns to the rest. It never scrolls. */
export default function BlockPages({ maxHeight, children }) {
  const blocks = Children.toArray(children);
  const [heights, setHeights] = useState({});
  const [turnedTo, turnTo] = useState(0);
  const { isLow } = useLook();
  const dealInto = (room) =>
    dealPages(
      blocks.map(({ key }) => heights[key] ?? 0),
      room,
      GAP,
    );
  const isTurnBelow = isLow && dealInto(maxHeight).length > 1;
  const pages = dealInto(maxHeight - (isTurnBelow ? TURN_SIZE : 0));
  const current = Math.min(turnedTo, pages.length - 1);
  const isPaged = pages.length > 1;
  // The highest page sets the height, so that a turn moves nothing else.
  const minHeight = isPaged ? pages.reduce((most, { height }) => Math.max(most, height), 0) : 0;

  const measure = (key) => (event) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) setHeights((all) => (all[key] === height ? all : { ...all, [key]: height }));
  };

  return (
    <View style={isLow ? styles.column : styles.row}>
      <View style={[styles.column, !isLow && styles.fill, { minHeight }]}>
        {blocks.map((block, i) => {
          const isAway = !pages[current].indexes.includes(i);
          return (
            <View
              key={block.key}
              onLayout={measure(block.key)}
              style={isAway && styles.away}
              {...outOfReach(isAway)}
            >
              {block}
            </View>
          );
        })}
      </View>
      {isPaged && (
        <TurnButton
          number={current + 1}
          count={pages.length}
          onPress={() => turnTo((current + 1) % pages.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  column: { gap: GAP },
  fill: { flex: 1 },
  // Still laid out, because its height decides the pages.
  away: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  turn: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
