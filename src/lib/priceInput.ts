export type PriceError = 'empty' | 'notANumber' | 'tooManyDecimals' | 'tooHigh';

const MAX_PRICE_PENCE = 999_999;

function removeThousandsSeparator(text: string): string {
  // Without a decimal point, "4,555" could be a mistyped 4.55, so its comma stays.
  return text.includes('.') ? text.replace(/^(\d+),(\d{3}\.)/, '$1$2') : text;
}

/** Parses "4.50", "£4.5", "4,50" or "80p" from its digits, so no floating-point rounding occurs. */
export function parsePrice(input: string): { pence: number } | { error: PriceError } {
  const text = removeThousandsSeparator(input.trim().replace(/^£\s*/, ''));
  if (text === '') return { error: 'empty' };
  if (/^\d{1,2}\s?p$/i.test(text)) return { pence: parseInt(text, 10) };

  const match = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!match) return { error: 'notANumber' };
  const [, poundDigits = '', penceDigits = ''] = match;
  if (penceDigits.length > 2) return { error: 'tooManyDecimals' };

  const pence = Number(poundDigits) * 100 + Number(penceDigits.padEnd(2, '0'));
  return pence > MAX_PRICE_PENCE ? { error: 'tooHigh' } : { pence };
}

export function formatPriceInput(pence: number): string {
  return (pence / 100).toFixed(2);
}
