/** Tables and columns are camelCase here and snake_case in SQL. */
export type BillingTables = object;
