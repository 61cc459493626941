import type { Sql } from './database';

/** Column names, which come from the code and never from a request, with their values. */
type Row = Record<string, unknown>;

/** Writes any number of rows, which all have the same columns, in one statement. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: readonly Row[],
  onConflict = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).join(', ');
  await sql.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1) ${onConflict}`,
    [JSON.stringify(rows)],
  );
}

/** The same, replacing the given columns of the rows that exist. */
export function upsertRows(sql: Sql, table: string, rows: readonly Row[]): Promise<void> {
  const updates = Object.keys(rows[0] ?? {}).map((column) => `${column} = excluded.${column}`);
  return insertRows(
    sql,
    table,
    rows,
    `ON CONFLICT ON CONSTRAINT ${table}_pkey DO UPDATE SET ${updates.join(', ')}`,
  );
}
