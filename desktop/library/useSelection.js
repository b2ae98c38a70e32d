import { useState } from 'react';
import { listTripIdsIn } from '../../src/services/folders';

/** The selected trips of a shelf, on any of its pages. */
export function useSelection({ folderId, tripCount }) {
  const [ids, setIds] = useState(new Set());
  const isAll = ids.size > 0 && ids.size === tripCount;

  function toggle(id) {
    const next = new Set(ids);
    if (!next.delete(id)) next.add(id);
    setIds(next);
  }

  return {
    ids,
    allState: isAll || (ids.size > 0 && 'mixed'),
    toggle,
    toggleAll: async () => setIds(new Set(isAll ? [] : await listTripIdsIn(folderId))),
    clear: () => setIds(new Set()),
  };
}
