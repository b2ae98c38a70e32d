import { StyleSheet, View } from 'react-native';
import ChargeBar from '../../components/battery/ChargeBar';
import InlineFigure from '../../components/battery/InlineFigure';
import Tappable from '../../components/controls/Tappable';
import Card from '../../components/layout/Card';
import AppText from '../../components/text/AppText';
import Figure from '../../components/text/Figure';
import Icon from '../../components/text/Icon';
import { RANGE_RESERVE_PCT } from '../../config/monitor';
import { TextScale, useLook } from '../../context/LookContext';
import { ampHoursFigure, chargeFigure } from '../../logic/monitor/figures';
import { wayBackLine } from '../../logic/monitor/gauge';
import { useShownMonitor } from '../../store/power';
import { useRecorderView } from '../../store/recorder';
import GaugeStatus, { PowerAndVoltage } from './GaugeStatus';
import { useGauge } from './useGauge';

const IN_RESERVE = { value: 'In reserve', unit: '' };

// The gauge cannot be split between pages, so its text grows only as far as its width can carry.
const WIDTH_AT_USUAL_SIZE = 250;

function GaugeAtRest({ monitor, onOpen }) {
  const { socPct, isInReserve, warning, ink, barTone, range } = useGauge(monitor);
  // Record never scrolls, so on a small phone the card must leave room for Start.
  const { isCrowded, isLow } = useLook();
  const [large, small] = isCrowded || isLow ? ['figure', 'figureTiny'] : ['figureMid', 'figureSmall'];
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure label="Charge" variant={large} tone={ink} {...chargeFigure(socPct)} />
        {isInReserve && (
          <Figure
            label="Range"
            variant={small}
            tone={ink}
            {...IN_RESERVE}
            note={`The last ${RANGE_RESERVE_PCT}%`}
          />
        )}
        {!isInReserve && range && (
          <Figure
            label={range.isKnown ? 'Range, about' : 'Range'}
            note={range.needs}
            variant={range.needs ? small : large}
            tone={ink}
            {...range.figure}
          />
        )}
      </View>
      <ChargeBar socPct={socPct} tone={barTone} />
      <View style={styles.footer}>
        <GaugeStatus monitor={monitor} warning={warning}>
          <PowerAndVoltage />
        </GaugeStatus>
        <Tappable aria-label="Battery page" onPress={() => onOpen(monitor.deviceId)} style={styles.link}>
          {!isCrowded && (
            <AppText variant="note" tone="accentInk" style={{ flexShrink: 0 }}>
              Battery
            </AppText>
          )}
          <Icon name="chevron-forward" size={16} tone="accentInk" />
        </Tappable>
      </View>
    </Card>
  );
}

function RidingGauge({ monitor }) {
  const { socPct, isInReserve, warning, ink, barTone, range } = useGauge(monitor);
  const { tripAh, isTripAhPartial, ...way } = useRecorderView(
    'tripAh',
    'isTripAhPartial',
    'wayBackPct',
    'isNearlyHome',
  );
  // On a small phone a higher card would push the message slot, which tells of low charge too, under the top row.
  const { isCrowded } = useLook();
  const wayBack = wayBackLine({ ...way, socPct, isShort: isCrowded });
  return (
    <Card style={styles.compactCard}>
      <View style={styles.inlineFigures}>
        <InlineFigure label="Charge" tone={ink} {...chargeFigure(socPct)} />
        {isInReserve && <InlineFigure label="Range" variant="status" tone={ink} {...IN_RESERVE} />}
        {!isInReserve && range?.isKnown && (
          <InlineFigure label="Range, about" tone={ink} {...range.figure} after="left" />
        )}
        <View style={styles.last}>
          <InlineFigure label="Trip use" {...ampHoursFigure(tripAh, isTripAhPartial)} after="used" />
        </View>
      </View>
      <ChargeBar socPct={socPct} wayBackPct={way.wayBackPct} tone={barTone} />
      <GaugeStatus monitor={monitor} warning={warning} namesWarning={!isCrowded}>
        {wayBack && (
          <AppText variant="note" tone={wayBack.isWarning ? 'warnInk' : 'inkSoft'}>
            {wayBack.text}
          </AppText>
        )}
      </GaugeStatus>
    </Card>
  );
}

/** Reads its own figures, so that a monitor's frame redraws nothing else. `onOpen` gets the device's id. */
export default function BatteryGauge({ width, isCompact = false, onOpen }) {
  const monitor = useShownMonitor();
  if (!monitor.isLinked) return null;
  return (
    <TextScale max={Math.max(1, width / WIDTH_AT_USUAL_SIZE)}>
      {isCompact ? <RidingGauge monitor={monitor} /> : <GaugeAtRest monitor={monitor} onOpen={onOpen} />}
    </TextScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 4,
  },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  compactCard: { gap: 7, paddingHorizontal: 14, paddingVertical: 10 },
  inlineFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  last: { marginLeft: 'auto' },
});
