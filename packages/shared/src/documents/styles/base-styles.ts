// Documents are monochrome, so the company's logo is their only color and a photocopy loses
// nothing. Ligatures, letter spacing and text-transform are avoided: they alter the text that a
// PDF reader searches and copies. The footer takes the last block with it to a new page, so that
// the signatures never stand on a page without content.
export const BASE_STYLES = `
:root { --ink: #15171a; --muted: #52565c; --rule: #c4c7cc; --tint: #f1f2f3; font-size: 8.5pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: var(--ink);
  font: 1rem/1.35 Roboto, 'Helvetica Neue', 'Liberation Sans', Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
small, dt, th { color: var(--muted); font-size: 0.88rem; font-weight: 400; }

.letterhead { display: flex; align-items: center; gap: 1.4rem; padding-bottom: 1.1rem; border-bottom: 2pt solid; }
.letterhead img { flex: none; max-width: 11rem; max-height: 5.2rem; }
.issuer { flex: 1; }
.issuer strong { display: block; margin-bottom: 0.2rem; font-size: 1.55rem; line-height: 1.15; }
.issuer small { display: block; }
.licenses { display: grid; gap: 0.35rem; max-width: 42%; font-size: 0.88rem; text-align: right; }

.title { display: flex; justify-content: space-between; gap: 2rem; margin: 1.6rem 0 1.3rem; }
.title h1, .order-number strong { display: block; font-size: 2.3rem; line-height: 1.15; }
.title p { margin-top: 0.15rem; color: var(--muted); font-size: 1.1rem; }
.order-number { flex: none; text-align: right; }
.tag { display: inline-block; margin: 0.3rem 0 0 0.3rem; padding: 0.05rem 0.45rem; border: 0.75pt solid; font-size: 0.88rem; }

.facts { display: grid; grid-template-columns: 2fr 1fr; gap: 1.6rem; padding: 1rem 1.2rem; background: var(--tint); break-inside: avoid; }
.facts dl { display: grid; align-content: start; gap: 0.6rem; }
.facts dd { font-size: 1.06rem; }
.facts dl > :first-child dd { font-size: 1.4rem; font-weight: 700; line-height: 1.2; }
.facts dd small { display: inline-block; }

section { margin-top: 1.9rem; }
h2 { padding-bottom: 0.3rem; border-bottom: 0.75pt solid; font-size: 1.15rem; break-after: avoid; }
section > p, .paragraphs p { margin-top: 0.45rem; }
.paragraphs { break-inside: avoid; }

table { width: 100%; border-spacing: 0; }
thead { break-inside: avoid; break-after: avoid; }
tbody, tr { break-inside: avoid; }
th, td { padding: 0.36rem 1rem 0.36rem 0; text-align: left; vertical-align: baseline; }
th:last-child, td:last-child { padding-right: 0; }
th { padding-top: 0; overflow-wrap: normal; border-bottom: 0.75pt solid var(--ink); }
th h2 { padding: 0; border: 0; color: var(--ink); }
tr:last-child > td { border-bottom: 0.5pt solid var(--rule); }
.numeric { white-space: nowrap; }
td i { color: var(--muted); }
tr:not(:last-child) > td { padding-bottom: 0.1rem; }
.details td { padding-top: 0; font-size: 0.88rem; }
.details span { display: inline-block; margin-right: 1.1rem; }

.changes { padding: 0.15rem 0 0 1.2rem; break-before: avoid; break-inside: avoid; }

footer { padding-top: 1.4rem; break-inside: avoid; break-before: avoid; }
.signatures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1rem 2.2rem; margin-bottom: 1.5rem; }
.signature-image { height: 4.8rem; margin-bottom: 0.35rem; border-bottom: 0.75pt solid; }
.signature-image img { display: block; width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }
.signatures b { display: block; }
.closing { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1.4rem 2.2rem; }
.closing .verification { grid-column: span 2; }
.poisoning { display: grid; align-content: center; padding: 0.5rem 1.2rem; border: 1.5pt solid; }
.poisoning strong { line-height: 1.2; }
.verification { display: flex; align-items: center; gap: 1.2rem; }
.verification svg { flex: none; width: 6.4rem; height: 6.4rem; }
.verification small, .verification code { display: block; }
.verification code { margin-bottom: 0.15rem; font-size: 1.3rem; font-weight: 700; }
code { font-family: 'Roboto Mono', Menlo, 'Noto Sans Mono', 'Liberation Mono', monospace; }
`;
