import { read } from '../database/database';

export const listTracks = () => read((db) => db.getAllAsync('SELECT * FROM musicTracks ORDER BY ordinal'));

export const appendTrack = (db, { id, fileName, title, durationSec }) =>
  db.runAsync(
    `INSERT INTO musicTracks (id, fileName, title, durationSec, ordinal)
     SELECT ?, ?, ?, ?, coalesce(max(ordinal), 0) + 1 FROM musicTracks`,
    [id, fileName, title, durationSec],
  );
