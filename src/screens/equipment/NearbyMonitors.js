import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import Icon from '../../components/text/Icon';
import { monitorDetail, monitorName } from '../../logic/monitor/nearby';
import MonitorNotice from './MonitorNotice';

export default function NearbyMonitors({ nearby: { trouble, hasWaited, monitors }, address, onChoose }) {
  if (trouble) return <MonitorNotice name={trouble} />;
  if (monitors.length === 0 && hasWaited) return <MonitorNotice name="nothingHeard" />;
  if (monitors.length === 0) {
    return (
      <Card isDivided>
        <ListRow
          icon="bluetooth-outline"
          title="Listening for monitors…"
          detail="Stay close to the battery"
        />
      </Card>
    );
  }
  return (
    <Card isDivided role="radiogroup" aria-label="Monitors in range">
      {monitors.map((monitor) => {
        const isChosen = monitor.address === address;
        const mark = isChosen
          ? { name: 'checkmark-circle', tone: 'accentInk' }
          : { name: 'ellipse-outline', tone: 'inkSoft' };
        return (
          <ListRow
            key={monitor.address}
            role="radio"
            aria-checked={isChosen}
            icon="bluetooth-outline"
            title={monitorName(monitor)}
            detail={monitorDetail(monitor)}
            trailing={<Icon size={26} {...mark} />}
            onPress={() => onChoose(monitor.address)}
          />
        );
      })}
    </Card>
  );
}
