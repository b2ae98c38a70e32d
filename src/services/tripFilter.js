import { UNASSIGNED } from '../config/devices';

/**
 * The SQL condition for the saved trips that match `{ deviceId, folderId, fromDay, toDay }`, all optional.
 * Both days are included.
 */
export function whereOf({ deviceId, folderId, fromDay, toDay }) {
  const conditions = [["state = 'saved'"]];
  if (deviceId === UNASSIGNED) conditions.push(['deviceId IS NULL AND NOT isDemo']);
  else if (deviceId) conditions.push(['deviceId = ?', deviceId]);
  if (folderId !== undefined) conditions.push(['folderId IS ?', folderId]);
  if (fromDay) conditions.push(['day >= ?', fromDay]);
  if (toDay) conditions.push(['day <= ?', toDay]);
  return {
    where: conditions.map(([sql]) => sql).join(' AND '),
    values: conditions.flatMap(([, ...values]) => values),
  };
}
