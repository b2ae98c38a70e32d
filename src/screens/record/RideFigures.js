import { StyleSheet, View } from 'react-native';
import BlockPages, { useBlockWidth } from '../../components/layout/BlockPages';
import { useSize } from '../../components/layout/useSize';
import Figure from '../../components/text/Figure';
import { useLook } from '../../context/LookContext';
import { powerFigure } from '../../logic/monitor/figures';
import { useShownMonitor } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { useRecorderView } from '../../store/recorder';
import { distanceFigure, durationFigure, signedGradeFigure, speedFigure } from '../../utils/units';
import BatteryGauge from '../battery/BatteryGauge';

const GAP = 12;
const MIN_CELL_WIDTH = 80;

// No figure is set larger than these would be, so that the numbers of a row match.
const USUAL_SPEED = { value: '00.0', unit: 'km/h' };
const USUAL_TIME = { value: '00:00' };

const GRADE_SOURCES = { gps: 'by GPS', barometer: 'by barometer', tilt: 'by tilt' };

// Each figure reads its own fields, so that a monitor frame redraws only the power.
function Speed(look) {
  const { speedMps } = useRecorderView('speedMps');
  return <Figure label="Speed" {...speedFigure(speedMps, usePrefs().units)} {...look} />;
}

function Distance(look) {
  const { distanceM } = useRecorderView('distanceM');
  return <Figure label="Distance" {...distanceFigure(distanceM, usePrefs().units)} {...look} />;
}

function Elapsed(look) {
  const { elapsedSec } = useRecorderView('elapsedSec');
  return <Figure label="Elapsed" {...durationFigure(elapsedSec)} {...look} />;
}

function Grade(look) {
  const { gradePct, gradeSource } = useRecorderView('gradePct', 'gradeSource');
  const source = (gradePct !== null && GRADE_SOURCES[gradeSource]) || '';
  return <Figure label="Grade" {...signedGradeFigure(gradePct)} footnote={source} {...look} />;
}

function Power(look) {
  const { watts, monitor } = useRecorderView('watts', 'monitor');
  return (
    <Figure
      label="Power"
      tone={monitor === 'receiving' ? 'ink' : 'inkSoft'}
      {...powerFigure(watts)}
      {...look}
    />
  );
}

function Row({ figures, columns, ...look }) {
  const [size, onLayout] = useSize();
  const width = size ? (size.width - GAP * (columns - 1)) / columns : undefined;
  return (
    <View onLayout={onLayout} style={styles.row}>
      {Array.from({ length: columns }, (_, i) => {
        const Shown = figures[i];
        return (
          <View key={i} style={styles.cell}>
            {Shown && <Shown width={width} {...look} />}
          </View>
        );
      })}
    </View>
  );
}

function groupsFor(isLarge, hasMonitor) {
  const largeRest = hasMonitor ? 'figure' : 'figureLarge';
  return [
    {
      figures: [Speed, Distance],
      variant: isLarge ? 'figureLarge' : 'figure',
    },
    {
      figures: hasMonitor ? [Elapsed, Grade, Power] : [Elapsed, Grade],
      variant: isLarge ? largeRest : 'figureSmall',
    },
  ];
}

function rowsOf({ figures, ...look }, maxColumns) {
  const columns = Math.min(figures.length, maxColumns);
  return Array.from({ length: Math.ceil(figures.length / columns) }, (_, i) => ({
    figures: figures.slice(i * columns, (i + 1) * columns),
    columns,
    usual: columns < 3 ? USUAL_SPEED : USUAL_TIME,
    ...look,
  }));
}

export default function RideFigures({ room }) {
  const { textScale } = useLook();
  const isLarge = usePrefs().layout === 'largeNumerals';
  const { isLinked } = useShownMonitor();
  const width = useBlockWidth(room.width);
  const maxColumns = Math.max(1, Math.floor((width + GAP) / (MIN_CELL_WIDTH * Math.sqrt(textScale) + GAP)));
  const rows = groupsFor(isLarge, isLinked).flatMap((group) => rowsOf(group, maxColumns));
  const blocks = rows.map((row, i) => <Row key={i} {...row} />);
  // Where Power needs a row of its own, it must not put the charge a further turn away.
  const gaugeAt = rows.at(-1).figures[0] === Power ? rows.length - 1 : rows.length;
  return (
    <BlockPages maxHeight={room.height}>
      {blocks.slice(0, gaugeAt)}
      {isLinked && <BatteryGauge isCompact width={width} />}
      {blocks.slice(gaugeAt)}
    </BlockPages>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
});
