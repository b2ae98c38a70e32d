import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLook } from '../../context/LookContext';
import { dayAt, dayText } from '../../utils/dates';
import PillButton from '../controls/PillButton';
import Tappable from '../controls/Tappable';
import Sheet from '../layout/Sheet';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import { fieldBox } from './fieldStyle';

function CalendarSheet({ title, date, onPick, onClose }) {
  const { colors, isDark } = useLook();
  const [shown, setShown] = useState(date);
  const buttons = (
    <>
      <PillButton kind="gold" label="Use this date" onPress={() => onPick(shown)} />
      <PillButton label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={shown}
        onValueChange={(_, picked) => setShown(picked)}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentInk}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export default function DayInput({ label, value, onChange, hasError }) {
  const look = useLook();
  const [sheetDate, setSheetDate] = useState(null);
  const text = value ? dayText(value) : 'Choose a date';

  function pick(date) {
    setSheetDate(null);
    onChange(dayAt(date.getTime()));
  }

  function open() {
    const date = value ? parseISO(value) : new Date();
    if (Platform.OS !== 'android') return setSheetDate(date);
    DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: (_, picked) => pick(picked) });
  }

  return (
    <>
      <Tappable
        aria-label={`${label}: ${text}`}
        onPress={open}
        style={[fieldBox(look, hasError), styles.field]}
      >
        <Icon name="calendar-outline" tone="accentInk" />
        <AppText tone={value ? 'ink' : 'inkSoft'}>{text}</AppText>
      </Tappable>
      {sheetDate && (
        <CalendarSheet title={label} date={sheetDate} onPick={pick} onClose={() => setSheetDate(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14 },
});
