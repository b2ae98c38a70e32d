import SwitchRow from '../../components/controls/SwitchRow';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';

export default function PrefSwitch({ name, ...row }) {
  return <SwitchRow {...row} value={usePrefs()[name]} onChange={(isOn) => changePrefs({ [name]: isOn })} />;
}
