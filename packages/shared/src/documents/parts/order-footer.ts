import { renderSVG } from 'uqr';

import { Html, html, type HtmlContent } from '../../formats/html';
import type { DocumentContext } from '../document-context';
import { formatInstant, joinValues } from '../printed-values';
import { renderImage } from './blocks';

// The margins around the code are its quiet zone. Every mask is valid, and scoring all eight
// would take longer than rendering the rest of the document.
const QR_CODE_OPTIONS = { ecc: 'M', border: 0, pixelSize: 1, maskPattern: 2 } as const;

export function buildVerificationUrl(publicUrl: string, documentCode: string): string {
  return `${publicUrl.replace(/\/$/, '')}/verify/${documentCode}`;
}

export function renderVerification(
  { order, publicUrl, texts }: DocumentContext,
  note?: HtmlContent,
): Html {
  const url = buildVerificationUrl(publicUrl, order.documentCode);
  const qrCode = new Html(renderSVG(url, QR_CODE_OPTIONS));
  return html`<div class="verification">
    ${qrCode}
    <p>
      <small>${texts.verification.code}</small>
      <code>${order.documentCode}</code>
      <small>${texts.verification.hint} ${url}</small>
      ${note}
    </p>
  </div>`;
}

export function renderSignatures({ order, images, locale, texts }: DocumentContext): Html {
  const issuer = order.issuerSnapshot;
  const signers = [
    {
      mediaKey: issuer.repSignaturePath,
      name: issuer.representativeName ?? issuer.name,
      role: texts.issuer.representativeName,
    },
    {
      mediaKey: issuer.techSignaturePath,
      name: issuer.techManagerName,
      role: joinValues(texts.issuer.techManagerName, issuer.techManagerRegistry),
    },
    ...order.signatures.map(({ imagePath, signerName, signedAt }) => ({
      mediaKey: imagePath,
      name: signerName,
      role: joinValues(texts.fields.clientName, formatInstant(signedAt, issuer.timeZone, locale)),
    })),
  ];
  const blocks = signers.map(
    ({ mediaKey, name, role }) =>
      html`<div>
        <div class="signature-image">${renderImage(images, mediaKey, role)}</div>
        <b>${name}</b>
        <small>${role}</small>
      </div>`,
  );
  return html`<div class="signatures">${blocks}</div>`;
}
