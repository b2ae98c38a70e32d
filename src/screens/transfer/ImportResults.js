import Notice from '../../components/text/Notice';

/** What `importFiles` gave: one notice for each file. */
export default function ImportResults({ results }) {
  return results.map(({ name, isImported, message }, i) => (
    <Notice key={i} tone={isImported ? 'ok' : 'danger'} title={name} text={message} announces />
  ));
}
