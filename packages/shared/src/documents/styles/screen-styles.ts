import { PAGE_FORMAT } from '../page-format';

/** The preview: the printed layout where it fits, and a single readable column on a phone. */
export const SCREEN_STYLES = `
@media screen {
  body { background: #fff; }
  article { max-width: ${PAGE_FORMAT.width}pt; margin: auto; padding: 32px; }
}
@media screen and (max-width: 640px) {
  :root { font-size: 14px; }
  article { padding: 20px 16px; }
  .letterhead { flex-wrap: wrap; gap: 0.9rem; }
  .letterhead img { max-width: 7rem; max-height: 3.6rem; }
  .issuer strong { font-size: 1.25rem; }
  .licenses { width: 100%; max-width: none; text-align: left; }
  .title { display: block; margin: 1.2rem 0; }
  .title h1 { font-size: 1.6rem; }
  .title p, .order-number strong { font-size: 1rem; }
  .order-number { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0.3rem; }
  .order-number p { order: -1; }
  .facts { grid-template-columns: 1fr; gap: 0.6rem; }
  .facts dl > :first-child dd { font-size: 1.2rem; }
  table { font-size: 0.93rem; }
  td i { display: block; }
  .stacked, .stacked :is(thead, tbody, tr, th, td) { display: block; width: auto !important; }
  .stacked th + th { display: none; }
  .stacked tbody tr:first-child { display: grid; grid-template-columns: 1fr 1fr; padding: 0.3rem 0 0.5rem; }
  .stacked tr:first-child td:first-child { grid-column: span 2; font-size: 1.1rem; }
  .stacked td + td::before { display: block; color: var(--muted); font-size: 0.88rem; content: attr(data-label); }
  .closing { display: flex; flex-direction: column-reverse; }
  .signatures { grid-template-columns: 1fr; }
  .verification { align-items: flex-start; }
}
`;
