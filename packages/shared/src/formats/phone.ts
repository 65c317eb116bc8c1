import { findPhoneNumbersInText, type PhoneNumber } from 'libphonenumber-js';

const MIN_DIGITS_WITH_AREA_CODE = 10;

/** The first complete number in `text`: offices often keep several in one field. */
function findPhoneNumber(text: string): PhoneNumber | undefined {
  return findPhoneNumbersInText(text, 'BR')
    .map((match) => match.number)
    .find(({ nationalNumber }) => nationalNumber.length >= MIN_DIGITS_WITH_AREA_CODE);
}

export function isValidPhone(text: string): boolean {
  return findPhoneNumber(text) !== undefined;
}

export function buildCallUrl(text: string): string {
  const phoneNumber = findPhoneNumber(text);
  // Toll-free and shared-cost numbers (0800, 0300) cannot be dialed with a country code.
  const nationalFormat = phoneNumber?.formatNational() ?? text;
  return phoneNumber && !nationalFormat.startsWith('0')
    ? phoneNumber.getURI()
    : `tel:${nationalFormat.replace(/\D/g, '')}`;
}

/** Without a valid `phone`, WhatsApp asks the user to pick the recipient. */
export function buildWhatsAppUrl(phone: string | null, message: string): string {
  const recipient = findPhoneNumber(phone ?? '')?.number.replace('+', '') ?? '';
  return `https://wa.me/${recipient}?text=${encodeURIComponent(message)}`;
}
