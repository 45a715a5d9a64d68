export interface RecordSheetProps<Row> {
  /** The record to edit. Without it, the sheet creates one. */
  record?: Row;
  /** Receives the record if it was saved. */
  onClose(savedRecord?: Row): void;
}
