import { formatDate } from '../formats/calendar-date';
import { applyCorrections } from '../rules/corrections';
import type { ProductApplication } from '../schemas/order-children';
import type { IssuerSnapshot } from '../schemas/order-snapshots';
import type { CompletedOrder } from '../schemas/service-order';
import {
  formatAppliedConcentration,
  formatAppliedQuantity,
  formatEquipmentName,
  formatInstant,
} from './printed-values';
import type { DocumentLanguage } from './texts/document-texts';

export interface FieldChange {
  key: string;
  label: string;
  previousText: string;
  text: string;
}

export interface Revision {
  revision: number;
  correctedAt: string;
  memberName: string;
  reason: string;
  changes: FieldChange[];
}

interface PrintedField {
  /** Identifies the field across revisions. */
  key: string;
  label: string;
  text: string | null;
}

const IMAGE_FIELDS: string[] = [
  'logoPath',
  'repSignaturePath',
  'techSignaturePath',
] satisfies (keyof IssuerSnapshot)[];

function labelFields<Field extends string>(
  labels: Record<Field, string>,
  textsByField: NoInfer<Partial<Record<Field, string | null>>>,
  row?: { id: string; name?: string },
): PrintedField[] {
  return (Object.keys(labels) as Field[])
    .filter((field) => field in textsByField)
    .map((field) => ({
      key: row ? `${row.id}.${field}` : field,
      label: row?.name ? `${labels[field]} (${row.name})` : labels[field],
      text: textsByField[field] ?? null,
    }));
}

function listProductFields(row: ProductApplication, language: DocumentLanguage): PrintedField[] {
  const { id, productSnapshot, dilution, batch, batchExpiry, area } = row;
  const { name, ...product } = productSnapshot;
  const textsByField = {
    ...product,
    productName: name,
    quantity: formatAppliedQuantity(row, language),
    appliedConcentration: formatAppliedConcentration(row, language),
    dilution,
    batch,
    batchExpiry,
    area,
  };
  return labelFields(language.texts.fields, textsByField, { id, name });
}

function listIssuerFields(issuer: IssuerSnapshot, language: DocumentLanguage): PrintedField[] {
  const formatExpiry = (date: string | null): string | null =>
    date && formatDate(date, language.locale);
  return labelFields(language.texts.issuer, {
    ...issuer,
    licenseExpiryDate: formatExpiry(issuer.licenseExpiryDate),
    environmentalLicenseExpiryDate: formatExpiry(issuer.environmentalLicenseExpiryDate),
  });
}

/** Every correctable value of `order`, as the documents print it. */
function listPrintedFields(order: CompletedOrder, language: DocumentLanguage): PrintedField[] {
  const { fields, sections, formatPeriod } = language.texts;
  const { clientName, clientDocument, address, serviceNames, teamNames } = order.completionSnapshot;
  const { timeZone } = order.issuerSnapshot;
  const pestNames = order.orderPests.map((pest) => pest.pestName);
  const orderTexts = {
    clientName,
    clientDocument,
    address,
    serviceNames: serviceNames.join(', '),
    teamNames: teamNames.join(', '),
    startedAt: formatInstant(order.startedAt, timeZone, language.locale),
    finishedAt: formatInstant(order.finishedAt, timeZone, language.locale),
    clientInstructions: order.clientInstructions,
  };
  return [
    ...labelFields(fields, orderTexts, { id: order.id }),
    { key: 'orderPests', label: sections.pests, text: pestNames.join(', ') },
    ...order.orderPests.flatMap(({ pestId, pestName, warrantyDays }) =>
      labelFields(
        fields,
        { warrantyDays: formatPeriod(warrantyDays) },
        { id: pestId, name: pestName },
      ),
    ),
    ...order.productApplications.flatMap((row) => listProductFields(row, language)),
    ...order.equipmentInstalls.flatMap((row) =>
      labelFields(
        fields,
        { quantity: String(row.quantity), location: row.location, value: row.value },
        { id: row.id, name: formatEquipmentName(row, language) },
      ),
    ),
    ...order.signatures.flatMap(({ id, signerName }) =>
      labelFields(fields, { signerName }, { id }),
    ),
    ...listIssuerFields(order.issuerSnapshot, language),
  ];
}

export function listFieldChanges(
  previousOrder: CompletedOrder,
  order: CompletedOrder,
  language: DocumentLanguage,
): FieldChange[] {
  const { blank, previousImage, newImage } = language.texts.changes;
  const previousTexts = new Map(
    listPrintedFields(previousOrder, language).map(({ key, text }) => [key, text]),
  );
  return listPrintedFields(order, language)
    .filter(({ key, text }) => text !== (previousTexts.get(key) ?? null))
    .map(({ key, label, text }) => {
      const describeValue = (value: string | null | undefined, imageText: string): string => {
        if (!value) return blank;
        return IMAGE_FIELDS.includes(key) ? imageText : value;
      };
      return {
        key,
        label,
        previousText: describeValue(previousTexts.get(key), previousImage),
        text: describeValue(text, newImage),
      };
    });
}

/** One entry per correction of the stored `order`, oldest first. */
export function listRevisions(order: CompletedOrder, language: DocumentLanguage): Revision[] {
  return order.orderCorrections.map(({ updatedAt, memberName, reason }, index) => ({
    revision: index + 1,
    correctedAt: formatInstant(updatedAt, order.issuerSnapshot.timeZone, language.locale),
    memberName,
    reason,
    changes: listFieldChanges(
      applyCorrections(order, index),
      applyCorrections(order, index + 1),
      language,
    ),
  }));
}
