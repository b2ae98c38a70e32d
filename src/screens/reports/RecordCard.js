import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import AppText from '../../components/text/AppText';
import { readableColumns } from '../../logic/reports/columns';

/** One row of a report's table, folded to suit a phone. */
function RecordCard({ columns, record }) {
  const { cells, notes } = readableColumns(columns);
  const [when, ...others] = cells;
  const filled = (list) =>
    list.map(({ heading, text }) => ({ heading, text: text(record) })).filter(({ text }) => text);
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{when.text(record)}</AppText>
      {filled(others).map(({ heading, text }) => (
        <View key={heading} accessible style={styles.line}>
          <AppText variant="note" tone="inkSoft">
            {heading}
          </AppText>
          <AppText variant="note">{text}</AppText>
        </View>
      ))}
      {filled(notes).map(({ heading, text }) => (
        <AppText key={heading} variant="note" style={styles.note}>
          {text}
        </AppText>
      ))}
    </Card>
  );
}

export default memo(RecordCard);

const styles = StyleSheet.create({
  card: { gap: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  note: { paddingTop: 4 },
});
