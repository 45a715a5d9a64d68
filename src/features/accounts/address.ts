/** Splits an address at its commas. `city` and `locality` are empty if it has none. */
export function splitAddress(address: string) {
  const [street, ...otherParts] = address.split(',').map(part => part.trim());
  return {
    street,
    city: otherParts[0] ?? '',
    /** Everything after the street. */
    locality: otherParts.join(', '),
  };
}
