import { Platform } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import TextField from '../../components/forms/TextField';
import Card from '../../components/layout/Card';
import { readClipboardText } from '../../services/monitor/clipboard';

// These have letters and digits together, and Android's does not learn what is typed.
const KEYBOARD = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export default function KeyField({ form, onFill }) {
  async function paste() {
    const text = await readClipboardText();
    if (text) onFill(text.trim());
    else
      form.setError('key', { message: 'There is nothing to paste. Copy the key in VictronConnect first.' });
  }
  return (
    <Card>
      <TextField
        control={form.control}
        name="key"
        label="Encryption Key"
        hint="32 characters. It stays on this device, and is never exported."
        keyboardType={KEYBOARD}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
      />
      <PillButton label="Paste" icon="clipboard-outline" onPress={paste} />
    </Card>
  );
}
