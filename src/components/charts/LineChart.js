import { View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { useLook } from '../../context/LookContext';
import { axisAround, axisUpTo } from '../../logic/charts/axis';
import { letteringStyle } from '../../styles/lettering';
import { useSize } from '../layout/useSize';

const HEIGHT = 164;
const MARGIN = { top: 28, right: 4, bottom: 24 };
const LABEL_GAP = 8;
const DIGIT_WIDTH_EM = 0.66;
const Y_STEPS = 4;
const MIN_X_STEP_PX = 52;

function Plot({ chart, width, color }) {
  const { colors, textScale } = useLook();
  const { fontFamily, fontSize } = letteringStyle('tab', textScale);
  const widthOf = (text) => text.length * fontSize * DIGIT_WIDTH_EM;

  const yAxis = axisAround(chart.low, chart.high, Y_STEPS);
  const left =
    LABEL_GAP + yAxis.ticks.reduce((most, { label }) => Math.max(most, widthOf(label)), widthOf('000'));
  const [right, floor] = [width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const xAxis = axisUpTo(chart.end, Math.max(2, (right - left) / MIN_X_STEP_PX));
  const toX = (x) => left + (x / xAxis.to) * (right - left);
  const toY = (y) => floor - ((y - yAxis.from) / (yAxis.to - yAxis.from)) * (floor - MARGIN.top);

  const baseY = toY(chart.isFromZero ? 0 : yAxis.from);
  const lineOf = (stretch) =>
    `M${stretch.map(({ x, y }) => `${toX(x).toFixed(1)} ${toY(y).toFixed(1)}`).join('L')}`;
  const areaOf = (stretch) => `${lineOf(stretch)}V${baseY}H${toX(stretch[0].x)}Z`;
  const clearsUnit = ({ value, label }) =>
    toX(value) + widthOf(label) / 2 + LABEL_GAP < right - widthOf(chart.xUnit);
  const lettering = { fontFamily, fontSize, fill: colors.inkSoft };

  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Text {...lettering} x={0} y={fontSize}>
        {chart.yUnit}
      </Text>
      {yAxis.ticks.map(({ value, label }) => (
        <G key={label}>
          <Line x1={left} x2={right} y1={toY(value)} y2={toY(value)} stroke={colors.hairline} />
          <Text {...lettering} x={left - LABEL_GAP} y={toY(value) + fontSize / 3} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {xAxis.ticks.filter(clearsUnit).map(({ value, label }) => (
        <Text key={label} {...lettering} x={toX(value)} y={HEIGHT - 4} textAnchor="middle">
          {value === 0 ? '0' : label}
        </Text>
      ))}
      <Text {...lettering} x={right} y={HEIGHT - 4} textAnchor="end">
        {chart.xUnit}
      </Text>
      <Path d={chart.stretches.map(areaOf).join('')} fill={color} fillOpacity={0.16} />
      <Path
        d={chart.stretches.map(lineOf).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Draws a chart from logic/charts. `tone` names its colour. */
export default function LineChart({ title, chart, tone }) {
  const { colors } = useLook();
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`${title} chart. ${chart.summary}`}
      onLayout={onLayout}
      style={{ height: HEIGHT, overflow: 'hidden' }}
    >
      {size && <Plot chart={chart} width={size.width} color={colors[tone]} />}
    </View>
  );
}
