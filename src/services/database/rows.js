// Table and column names come from the app's own code. Values are always bound.

// SQLite takes at most 32,766 bound values in a statement.
const MAX_BOUND_VALUES = 8000;

const placeholders = (count) => `(${Array(count).fill('?').join(', ')})`;

/** Inserts lists of values, each in the order of `columns`. */
export async function insertValues(db, table, columns, valueLists) {
  const rowsPerStatement = Math.floor(MAX_BOUND_VALUES / columns.length);
  for (let i = 0; i < valueLists.length; i += rowsPerStatement) {
    const slice = valueLists.slice(i, i + rowsPerStatement);
    const values = Array(slice.length).fill(placeholders(columns.length)).join(', ');
    await db.runAsync(`INSERT INTO ${table} (${columns.join(', ')}) VALUES ${values}`, slice.flat());
  }
}

export const insertRow = (db, table, row) => insertValues(db, table, Object.keys(row), [Object.values(row)]);

export function updateRow(db, table, id, fields) {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  return db.runAsync(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(fields),
    id,
  ]);
}

export const deleteRow = (db, table, id) => db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
