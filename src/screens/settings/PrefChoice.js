import ChoiceGroup from '../../components/controls/ChoiceGroup';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';

export default function PrefChoice({ name, ...group }) {
  return (
    <ChoiceGroup value={usePrefs()[name]} onChange={(value) => changePrefs({ [name]: value })} {...group} />
  );
}
