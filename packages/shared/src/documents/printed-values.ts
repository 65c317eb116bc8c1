import { formatDate } from '../formats/calendar-date';
import { computeAppliedConcentration } from '../formats/concentration';
import { formatQuantity } from '../formats/quantity';
import { getLocalDate, getLocalTime } from '../formats/time-zone';
import type { Locale } from '../schemas/company';
import type { EquipmentInstall, ProductApplication } from '../schemas/order-children';
import type { DocumentLanguage } from './texts/document-texts';

export function joinValues(...values: (string | null | false)[]): string {
  return values.filter(Boolean).join(' · ');
}

export function formatInstant(instant: string, timeZone: string, locale: Locale): string {
  const date = formatDate(getLocalDate(instant, timeZone), locale);
  return `${date}, ${getLocalTime(instant, timeZone)}`;
}

export function formatAppliedQuantity(
  { quantity, unit }: ProductApplication,
  { locale, texts }: DocumentLanguage,
): string {
  return `${formatQuantity(quantity, locale)} ${unit === 'unit' ? texts.countUnit : unit}`;
}

/** Falls back to the product's concentration and the dilution where no percentage follows from them. */
export function formatAppliedConcentration(
  { appliedConcentration, productSnapshot: { concentration }, dilution }: ProductApplication,
  { locale }: DocumentLanguage,
): string {
  return (
    appliedConcentration ??
    computeAppliedConcentration(concentration, dilution, locale) ??
    `${concentration} (${dilution})`
  );
}

export function formatEquipmentName(
  { equipmentSnapshot: { name }, stationNumber }: EquipmentInstall,
  { texts }: DocumentLanguage,
): string {
  return stationNumber ? texts.formatStation(name, stationNumber) : name;
}

/** The lines of a date in a narrow column: day, month and year. */
export function splitVisitDate(date: string, locale: Locale): string[] {
  return [date.slice(-2), ...formatDate(date, locale, 'monthYear').split(' ')];
}
