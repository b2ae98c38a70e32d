import Notice from '../../components/text/Notice';

export default function ImportOutcome({ addedCount, refused }) {
  const added = `${addedCount} ${addedCount === 1 ? 'track' : 'tracks'} added`;
  return (
    <>
      {addedCount > 0 && <Notice tone="ok" title={added} announces />}
      {refused.map(({ name, reason }, i) => (
        <Notice key={i} tone="danger" title={`${name} was not added`} text={reason} announces />
      ))}
    </>
  );
}
