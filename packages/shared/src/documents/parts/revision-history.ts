import { type Html, html, type HtmlContent } from '../../formats/html';
import type { DocumentContext } from '../document-context';
import { joinValues } from '../printed-values';
import type { FieldChange } from '../revisions';
import { renderSection } from './blocks';

export function renderRevisionHistory({ revisions, texts }: DocumentContext): HtmlContent {
  if (revisions.length === 0) return null;
  const { previousValue, newValue } = texts.changes;
  const renderChange = ({ label, previousText, text }: FieldChange): Html =>
    html`<li>
      ${label}: <small>${previousValue}</small> ${previousText} <small>${newValue}</small>
      <b>${text}</b>
    </li>`;
  return renderSection(
    texts.sections.revisions,
    revisions.map(
      ({ revision, correctedAt, memberName, reason, changes }) =>
        html`<p>
            <b>${texts.formatRevision(revision)}:</b> ${reason}
            <small>${joinValues(correctedAt, memberName)}</small>
          </p>
          <ul class="changes">
            ${changes.map(renderChange)}
          </ul>`,
    ),
  );
}
