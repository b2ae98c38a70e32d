import EmptyState from '../../src/components/layout/EmptyState';

export default function EmptyShelf({ shelf: { folderId, icon }, onImport }) {
  if (folderId === undefined) {
    return (
      <EmptyState
        icon="download-outline"
        text="No trips yet. Export them from Settings on your phone, then drop the file on this window. GPX files work too."
        action={{ label: 'Choose files', onPress: onImport }}
      />
    );
  }
  const text = folderId
    ? 'This folder is empty. Select trips in All trips, then choose Move to folder.'
    : 'There are no trips outside your folders.';
  return <EmptyState icon={`${icon}-outline`} text={text} />;
}
