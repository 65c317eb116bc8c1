import { formatDate } from '../../formats/calendar-date';
import { type Html, html, type HtmlContent } from '../../formats/html';
import { formatTaxId } from '../../formats/tax-id';
import type { IssuerSnapshot } from '../../schemas/order-snapshots';
import type { DocumentImages } from '../document-images';
import { joinValues } from '../printed-values';
import type { DocumentLanguage } from '../texts/document-texts';
import { renderDefinitions, renderImage } from './blocks';

export function renderLetterhead(
  issuer: IssuerSnapshot,
  { images, locale, texts }: DocumentLanguage & { images: DocumentImages },
): Html {
  const renderLicense = (license: string | null, expiryDate: string | null): HtmlContent => {
    const validity = expiryDate && `, ${texts.formatValidity(formatDate(expiryDate, locale))}`;
    return license && html`<b>${license}</b>${validity}`;
  };
  const licenses = renderDefinitions([
    [texts.issuer.license, renderLicense(issuer.license, issuer.licenseExpiryDate)],
    [
      texts.issuer.environmentalLicense,
      renderLicense(issuer.environmentalLicense, issuer.environmentalLicenseExpiryDate),
    ],
  ]);
  const taxId = `${texts.issuer.taxId}\u00a0${formatTaxId(issuer.taxId)}`;
  return html`<header class="letterhead">
    ${renderImage(images, issuer.logoPath, texts.issuer.logoPath)}
    <p class="issuer">
      <strong>${issuer.name}</strong>
      <small>${joinValues(issuer.legalName, taxId)}</small>
      <small>${issuer.address}</small>
      <small>${texts.issuer.phone} ${issuer.phone}</small>
    </p>
    <dl class="licenses">${licenses}</dl>
  </header>`;
}
