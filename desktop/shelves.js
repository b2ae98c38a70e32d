/**
 * What the sidebar lists, each `{ key, name, icon, tripCount, folderId }`. As in the trips service,
 * `folderId` is undefined for the whole library and null for the trips in no folder.
 */
export function shelvesOf({ folders, tripCount, unfiledCount }) {
  const whole = { key: 'all', name: 'All trips', icon: 'map', tripCount };
  const unfiled = {
    key: 'unfiled',
    name: 'Not in a folder',
    icon: 'file-tray',
    tripCount: unfiledCount,
    folderId: null,
  };
  const filed = folders.map(({ id, ...folder }) => ({ ...folder, key: id, icon: 'folder', folderId: id }));
  return [whole, unfiled, ...filed];
}
