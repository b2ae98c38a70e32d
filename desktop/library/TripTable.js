import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSize } from '../../src/components/layout/useSize';
import { useLook } from '../../src/context/LookContext';
import { usePrefs } from '../../src/store/prefs';
import { RADII, TOUCH } from '../../src/styles/tokens';
import ColumnHeading from './ColumnHeading';
import { columnsFitting, TITLE_COLUMN } from './columns';
import { moveFocusByArrow } from './rowFocus';
import TableRow from './TableRow';
import TickBox from './TickBox';

export default function TripTable({ trips, shelf, folders, selection, page, sort, onSort, onOpen }) {
  const { colors, textScale } = useLook();
  const { units } = usePrefs();
  const [size, onLayout] = useSize();
  const columns = columnsFitting((size?.width ?? 0) - TOUCH.min, textScale);
  const surface = { borderColor: colors.hairline, backgroundColor: colors.panel };
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [page, sort]);
  return (
    <ScrollView ref={scroller} style={[styles.frame, surface]} onLayout={onLayout}>
      <View role="table" aria-label={shelf.name} onKeyDownCapture={moveFocusByArrow}>
        <View role="row" style={[styles.headings, { backgroundColor: colors.card }]}>
          <View role="columnheader">
            <TickBox label="Select all" checked={selection.allState} onPress={selection.toggleAll} />
          </View>
          {[TITLE_COLUMN, ...columns].map((column) => (
            <ColumnHeading key={column.label} column={column} sort={sort} onSort={onSort} />
          ))}
        </View>
        {/* Keyed by place, so that another page or order refills the rows rather than building them again. */}
        {trips.map((trip, place) => (
          <TableRow
            key={place}
            trip={trip}
            columns={columns}
            context={{ units, folders }}
            isSelected={selection.ids.has(trip.id)}
            onToggle={() => selection.toggle(trip.id)}
            onOpen={() => onOpen(trip.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    minHeight: 100,
    borderWidth: 1,
    borderRadius: RADII.card,
    scrollPaddingTop: TOUCH.min,
  },
  headings: { position: 'sticky', top: 0, zIndex: 1, flexDirection: 'row', paddingLeft: 4 },
});
