import { Pressable, StyleSheet, View } from 'react-native';
import Tappable from '../../src/components/controls/Tappable';
import { useSize } from '../../src/components/layout/useSize';
import AppText from '../../src/components/text/AppText';
import { useLook } from '../../src/context/LookContext';
import { cellStyle, TITLE_COLUMN } from './columns';
import FolderLabel from './FolderLabel';
import { rowButtonId } from './rowFocus';
import TickBox from './TickBox';

/** A mouse opens the trip anywhere on the row. The title is the button that does so for everyone else. */
export default function TableRow({ trip, columns, context, isSelected, onToggle, onOpen }) {
  const { colors } = useLook();
  const [titleSize, onTitleLayout] = useSize();
  const title = TITLE_COLUMN.textOf(trip);
  const restingFill = isSelected ? colors.accentTint : undefined;
  const rowStyle = ({ hovered }) => [
    styles.row,
    { borderColor: colors.hairline, backgroundColor: restingFill ?? (hovered ? colors.well : undefined) },
  ];

  function selectOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    onToggle();
  }

  return (
    <Pressable role="row" tabIndex={-1} onPress={onOpen} style={rowStyle}>
      <View role="cell" style={styles.centred}>
        <TickBox label={`Select ${title}`} checked={isSelected} onPress={onToggle} />
      </View>
      <View role="cell" style={cellStyle(TITLE_COLUMN)} onKeyDownCapture={selectOnSpace}>
        <Tappable id={rowButtonId(trip.id)} onPress={onOpen} style={styles.title}>
          <View onLayout={onTitleLayout}>
            <AppText variant="strong" room={titleSize?.width} numberOfLines={2}>
              {title}
            </AppText>
          </View>
        </Tappable>
        {!columns.some(({ isFolder }) => isFolder) && (
          <FolderLabel trip={trip} folders={context.folders} style={styles.folder} />
        )}
      </View>
      {columns.map((column) => (
        <View key={column.label} role="cell" style={cellStyle(column)}>
          <AppText
            tone={column.isNumber ? 'ink' : 'inkSoft'}
            // Only names may be cut short.
            numberOfLines={column.sorts ? undefined : 2}
            style={column.isNumber && styles.number}
          >
            {column.textOf(trip, context)}
          </AppText>
        </View>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 2, paddingLeft: 4, borderTopWidth: 1 },
  centred: { justifyContent: 'center' },
  title: { justifyContent: 'center', marginHorizontal: -8, paddingHorizontal: 8, outlineOffset: -2 },
  folder: { paddingBottom: 6 },
  number: { fontVariant: ['tabular-nums'] },
});
