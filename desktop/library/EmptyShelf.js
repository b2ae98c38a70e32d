import EmptyState from '../../src/components/layout/EmptyState';

export default function EmptyShelf({ shelf: { folderId, icon }, onImport }) {
  if (folderId === undefined) {
    return (
      <EmptyState
        icon="download-outline"
        text="No trips yet. On your phone, go to Settings, then Export and import. Drop that file, or any GPX file, on this window."
        action={{ label: 'Choose files', onPress: onImport }}
      />
    );
  }
  const text = folderId
    ? 'This folder is empty. Select trips in All trips, then choose Move to folder.'
    : 'There are no trips outside your folders.';
  return <EmptyState icon={`${icon}-outline`} text={text} />;
}
