const DECIMAL_PATTERN = /^(\d{1,9}([.,]\d{0,4})?|[.,]\d{1,4})$/;
/** "1,200" is 1200 in English and 1.2 in Spanish. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a non-negative number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) && !AMBIGUOUS_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
}
