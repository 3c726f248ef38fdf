export interface OperationTables {
  format: { version: number };
}
