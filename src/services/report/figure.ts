/** A labelled value of the report, with a line that says what it covers. */
export interface Figure {
  label: string;
  value: string;
  detail: string;
}
