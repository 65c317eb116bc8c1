export const NOTICE_STYLES = `
body { line-height: 1.2; }
dt { color: inherit; font-size: 2rem; }
.headline { padding: 1rem 2.4rem 1.9rem; background: var(--ink); color: #fff; }
.headline h1 { font-size: 11rem; line-height: 1.05; }
.headline p { font-size: 3rem; font-weight: 700; }
.application > div { padding-top: 1.6rem; }
.application > :first-child { padding-bottom: 1rem; border-bottom: 0.25rem solid; }
.application strong { font-size: 6.4rem; line-height: 1.1; }
.application ul { padding-top: 0.4rem; list-style: none; }
.application li { break-inside: avoid; }
.emergency { padding: 1.1rem 2rem 0.5rem; border: 0.45rem solid; }
.emergency > b { font-size: 2.4rem; }
.emergency dd, .company, .license-numbers dd { font-weight: 700; }
.company { display: flex; align-items: center; justify-content: space-between; gap: 2rem; margin: 1.2rem 0 0.6rem; }
.company img { flex: none; max-width: 11rem; max-height: 4.6rem; }
.license-numbers { margin-bottom: 1.4rem; }
.license-numbers > div { display: grid; grid-template-columns: 18rem 1fr; align-items: baseline; }
.license-numbers dt { font-size: 1.6rem; }
@media screen and (max-width: 640px) {
  :root { font-size: 1.47vw; }
  dt, .verification * { font-size: 12px !important; }
  .verification svg { width: 64px; height: 64px; }
}
`;
