/** Values by upper-case field name. An empty value means an absent field. */
export type AdifFields = Partial<Record<string, string>>;

export interface AdifRecord {
  fields: AdifFields;
  /** Type indicators by field name: `D` in `<QSO_DATE:8:D>`. */
  dataTypes: AdifFields;
}
