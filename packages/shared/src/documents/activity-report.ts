import { formatDate } from '../formats/calendar-date';
import { type Html, html, type HtmlContent } from '../formats/html';
import { formatOrderNumber } from '../formats/order-number';
import {
  ACTIVITY_LEVELS,
  type ActivityTrend,
  getReadingSymbol,
  HIGH_CAPTURE_COUNT,
  type TrendReading,
  type TrendVisit,
} from '../rules/activity-trend';
import type { IssuerSnapshot } from '../schemas/order-snapshots';
import { renderFacts, renderSection, renderTitle } from './parts/blocks';
import { renderLetterhead } from './parts/letterhead';
import { renderPage } from './parts/page';
import { renderTableSection } from './parts/table';
import { buildDocumentName, type PrintableDocument } from './printable-document';
import { formatEquipmentName, splitVisitDate } from './printed-values';
import { ACTIVITY_STYLES } from './styles/activity-styles';
import { type DocumentLanguage, getDocumentLanguage } from './texts/document-texts';

function renderCell(reading: TrendReading): Html {
  return html`<span class="cell ${reading.level}">${getReadingSymbol(reading)}</span>`;
}

/** The chart and the heat map share these columns, so each bar stands above its visit. */
function renderVisitGrid(
  { visits }: ActivityTrend,
  { locale }: DocumentLanguage,
  firstColumnLabel: string,
  rows: HtmlContent,
): Html {
  const headerCells = visits.map(
    ({ date }) =>
      html`<th>${splitVisitDate(date, locale).map((line) => html`<div>${line}</div>`)}</th>`,
  );
  return html`<table class="visit-grid">
    <thead>
      <tr>
        <th>${firstColumnLabel}</th>
        ${headerCells}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderChart(trend: ActivityTrend, language: DocumentLanguage): Html {
  const { activity } = language.texts;
  const renderSegment = (level: 'low' | 'high', stationCount: number): Html =>
    html`<div class="bar ${level}" style="--share: ${stationCount / trend.maxActiveCount}"></div>`;
  const bars = trend.visits.map(
    ({ activeCount, highCount }) =>
      html`<td>
        <b>${activeCount}</b>
        ${renderSegment('low', activeCount - highCount)} ${renderSegment('high', highCount)}
      </td>`,
  );
  const legend = ACTIVITY_LEVELS.map(
    (level) => html`<p>${renderCell({ level, captureCount: null })} ${activity.levels[level]}</p>`,
  );
  const row = html`<tr class="chart">
    <td class="legend">${legend}</td>
    ${bars}
  </tr>`;
  return renderSection(activity.chart, renderVisitGrid(trend, language, '', row));
}

function renderHeatMap(trend: ActivityTrend, language: DocumentLanguage): Html {
  const { activity } = language.texts;
  const rows = trend.stations.map(
    ({ latestInstall, readings }) =>
      html`<tbody>
        <tr>
          <td>
            <b>${formatEquipmentName(latestInstall, language)}</b>
            <small>${latestInstall.location}</small>
          </td>
          ${readings.map((reading) => html`<td>${renderCell(reading)}</td>`)}
        </tr>
      </tbody>`,
  );
  return renderSection(activity.heatMap, [
    renderVisitGrid(trend, language, activity.station, rows),
    html`<p><small>${activity.formatCountHint(HIGH_CAPTURE_COUNT)}</small></p>`,
  ]);
}

function renderVisits(visits: TrendVisit[], { locale, texts }: DocumentLanguage): HtmlContent {
  return renderTableSection({
    rows: visits,
    columns: [
      [texts.activity.visits, 20, ({ date }) => html`<b>${formatDate(date, locale)}</b>`],
      [texts.order, 20, ({ order }) => formatOrderNumber(order)],
      [texts.activity.inspectedCount, 17, ({ inspectedCount }) => String(inspectedCount)],
      [texts.activity.activeCount, 17, ({ activeCount }) => String(activeCount)],
      [texts.verification.code, 26, ({ order }) => html`<code>${order.documentCode}</code>`],
    ],
  });
}

export function createActivityReport(
  trend: ActivityTrend,
  issuer: IssuerSnapshot,
): PrintableDocument {
  const language = getDocumentLanguage(issuer.documentLocale);
  const { locale, texts } = language;
  const { visits, firstVisit, lastVisit } = trend;
  const { clientName, address } = lastVisit.order.completionSnapshot;
  const name = buildDocumentName(texts.fileNames.activityReport, clientName, lastVisit.date);
  const period = `${formatDate(firstVisit.date, locale)} – ${formatDate(lastVisit.date, locale)}`;
  return {
    name,
    mediaKeys: issuer.logoPath ? [issuer.logoPath] : [],
    renderHtml(images, marginSource) {
      const body = [
        renderLetterhead(issuer, { ...language, images }),
        renderTitle(texts.activity),
        renderFacts(
          [
            [texts.fields.clientName, clientName],
            [texts.fields.address, address],
          ],
          [
            [texts.activity.period, period],
            [texts.activity.visits, visits.length],
          ],
        ),
        renderChart(trend, language),
        renderHeatMap(trend, language),
        renderVisits(visits, language),
      ];
      return renderPage(
        { body, styles: ACTIVITY_STYLES },
        {
          ...language,
          title: name,
          runningFooter: `${texts.activity.title} · ${period}`,
          marginSource,
        },
      );
    },
  };
}
