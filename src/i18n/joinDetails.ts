/** Joins the present parts of a secondary line: "1 tablet · Taken 8:04 AM". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
