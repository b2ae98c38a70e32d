import { useState } from 'react';
import ListRow from '../../src/components/controls/ListRow';
import PillButton from '../../src/components/controls/PillButton';
import Card from '../../src/components/layout/Card';
import Sheet from '../../src/components/layout/Sheet';
import { addFolder, moveTrips } from '../../src/services/folders';
import { countText } from '../../src/utils/words';
import FolderSheet from './FolderSheet';

export default function MoveSheet({ tripIds, folders, onMoved, onClose }) {
  const [isNaming, setIsNaming] = useState(false);

  async function moveTo(folderId) {
    await moveTrips(tripIds, folderId);
    onClose();
    onMoved();
  }

  if (isNaming) {
    const moveToNew = async (fields) => moveTo(await addFolder(fields));
    return (
      <FolderSheet title="Move to a new folder" folders={folders} onSave={moveToNew} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={`Move ${countText(tripIds.length, 'trip')} to`}
      onClose={onClose}
      footer={<PillButton label="Cancel" onPress={onClose} />}
    >
      <Card isDivided>
        {folders.map(({ id, name }) => (
          <ListRow key={id} icon="folder-outline" title={name} onPress={() => moveTo(id)} />
        ))}
        <ListRow icon="add" title="A new folder" onPress={() => setIsNaming(true)} />
        <ListRow icon="file-tray-outline" title="No folder" onPress={() => moveTo(null)} />
      </Card>
    </Sheet>
  );
}
