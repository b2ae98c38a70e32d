import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import { useSize } from '../../components/layout/useSize';
import Figure from '../../components/text/Figure';
import { useLook } from '../../context/LookContext';
import { usePrefs } from '../../store/prefs';
import { useWeekDistances } from '../../store/queries';
import { distanceFigure, figureText } from '../../utils/units';
import { useToday } from '../devices/useToday';

const BAR = { width: 7, minHeight: 3, maxHeight: 44 };

function DayBars({ daysM, todayIndex }) {
  const { colors } = useLook();
  const longestM = daysM.reduce((most, metres) => Math.max(most, metres), 1);
  const colorOf = (metres, day) =>
    metres > 0 ? colors.accentInk : colors[day > todayIndex ? 'hairline' : 'outline'];
  return (
    <View aria-hidden style={styles.bars}>
      {daysM.map((metres, day) => {
        const height = Math.max(BAR.minHeight, (BAR.maxHeight * metres) / longestM);
        return <View key={day} style={[styles.bar, { height, backgroundColor: colorOf(metres, day) }]} />;
      })}
    </View>
  );
}

export default function WeekCard() {
  const { units } = usePrefs();
  const { isCrowded } = useLook();
  const [size, onLayout] = useSize();
  const { data: week } = useWeekDistances(useToday());
  const note = `Last week ${figureText(distanceFigure(week?.lastWeekM, units))}`;
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout} style={styles.figure}>
        <Figure
          label="This week"
          {...distanceFigure(week?.thisWeekM, units)}
          note={note}
          width={size?.width}
        />
      </View>
      {week && !isCrowded && <DayBars {...week} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  figure: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, height: BAR.maxHeight },
  bar: { width: BAR.width, borderRadius: 3 },
});
