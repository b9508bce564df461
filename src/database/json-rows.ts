/**
 * A subquery whose one parameter is a JSON array. It has each element, as JSONB, in the column
 * `value`. The OFFSET stops SQLite from flattening the subquery, which would serialize and parse an
 * element again for each field that is read from it.
 */
export const JSON_ROWS = "(select jsonb(value) as value from json_each(?) limit -1 offset 0)";
