import ChoiceGroup from '../../components/controls/ChoiceGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';

export function PrefChoice({ name, ...group }) {
  return (
    <ChoiceGroup value={usePrefs()[name]} onChange={(value) => changePrefs({ [name]: value })} {...group} />
  );
}

export function PrefSwitch({ name, ...row }) {
  return <SwitchRow {...row} value={usePrefs()[name]} onChange={(isOn) => changePrefs({ [name]: isOn })} />;
}
