import type { ContactDetails } from './Contact';
import { haveSameReferences } from './references';

type DetailValue = ContactDetails[keyof ContactDetails];

export function isSameValue(first: DetailValue, second: DetailValue): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? haveSameReferences(first, second)
    : first === second;
}

/** Returns the properties of `newDetails` that differ from `oldDetails`. */
export function findChanges(
  oldDetails: ContactDetails,
  newDetails: ContactDetails,
): Partial<ContactDetails> {
  return Object.fromEntries(
    Object.entries(newDetails).filter(
      ([name, value]) =>
        !isSameValue(oldDetails[name as keyof ContactDetails], value),
    ),
  );
}
