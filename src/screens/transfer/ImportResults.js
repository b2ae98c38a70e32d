import PillButton from '../../components/controls/PillButton';
import Sheet from '../../components/layout/Sheet';
import Notice from '../../components/text/Notice';

// Both show what `importFiles` gave: one notice for each file.

export const hasImported = (results) => results.some(({ isImported }) => isImported);

export function ResultNotices({ results }) {
  return results.map(({ name, isImported, message }, i) => (
    <Notice key={i} tone={isImported ? 'ok' : 'danger'} title={name} text={message} announces />
  ));
}

export function ResultsSheet({ results, onClose }) {
  return (
    <Sheet
      title={hasImported(results) ? 'Import finished' : 'Nothing was imported'}
      onClose={onClose}
      footer={<PillButton kind="gold" label="Done" onPress={onClose} />}
    >
      <ResultNotices results={results} />
    </Sheet>
  );
}
