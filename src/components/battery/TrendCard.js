import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { useLook } from '../../context/LookContext';
import { plotTrend } from '../../logic/battery/trendPlot';
import { letteringStyle } from '../../styles/lettering';
import Card from '../layout/Card';
import { useSize } from '../layout/useSize';
import AppText from '../text/AppText';
import Figure from '../text/Figure';

const CHART_HEIGHT = 112;

function Plot({ trend, width }) {
  const { colors, textScale } = useLook();
  const { fontFamily, fontSize } = letteringStyle('tab', textScale);
  const { grid, firstLevel, line, dots, labels } = plotTrend(trend, {
    width,
    height: CHART_HEIGHT,
    fontSize,
  });
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={grid} stroke={colors.hairline} />
      <Path d={firstLevel} stroke={colors.inkSoft} strokeWidth={1.5} strokeDasharray="4 4" />
      <Path d={line} fill="none" stroke={colors.accentInk} strokeWidth={2.5} strokeLinejoin="round" />
      {dots.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={4} fill={colors.accentInk} />
      ))}
      {labels.map(({ label, x, y, anchor }) => (
        <Text key={label} {...{ x, y, fontFamily, fontSize }} textAnchor={anchor} fill={colors.inkSoft}>
          {label}
        </Text>
      ))}
    </Svg>
  );
}

/** A trend from logic/battery: its latest month beside its first, over a chart. The words say all that the chart shows. */
export default function TrendCard({ trend }) {
  const [size, onLayout] = useSize();
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout}>
        <Figure label={trend.title} width={size?.width} {...trend.latest} />
        {trend.comparison && (
          <AppText variant="strong" tone="accentInk">
            {trend.comparison}
          </AppText>
        )}
      </View>
      {trend.comparison && (
        <View aria-hidden style={styles.chart}>
          {size && <Plot trend={trend} width={size.width} />}
        </View>
      )}
      <AppText variant="note" tone="inkSoft">
        {trend.meaning} {trend.basis}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
});
