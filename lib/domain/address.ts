// At least a street and a neighborhood, then the municipality, the state and the postal code.
const FULL_ADDRESS_PATTERN = /^(.+,[^,]+),\s*([^,]+,[^,]+,[^,]*\d{5})$/;

/** Separates the part that finds the door from the rest. An address in another form stays whole. */
export function splitAddress(addressText: string): { street: string; locality?: string } {
  const [, street = addressText, locality] = FULL_ADDRESS_PATTERN.exec(addressText) ?? [];

  return { street, locality };
}
