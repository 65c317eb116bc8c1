export const ACTIVITY_STYLES = `
section:last-child { break-inside: avoid; }
.visit-grid { table-layout: fixed; }
.visit-grid th, .visit-grid td { padding: 0.08rem; text-align: center; vertical-align: middle; }
.visit-grid th { padding: 0.36rem 0; font-size: 0.82rem; vertical-align: bottom; line-height: 1.15; }
.visit-grid tr > :first-child { width: 36%; padding: 0 0.6rem 0 0; text-align: left; }
.visit-grid tr > td, .visit-grid th { border: 0; }
.cell { display: block; height: 1.45rem; font-size: 0.94rem; line-height: 1.45rem; }
.none { background: var(--tint); }
.low { background: #b4b8be; font-weight: 700; }
.high { background: var(--ink); color: #fff; font-weight: 700; }
.unknown { color: var(--muted); }
.visit-grid:has(.chart) thead { display: table-footer-group; }
.visit-grid .chart td { vertical-align: bottom; }
.visit-grid .chart td + td { padding: 0.3rem 0.45rem 0; border-bottom: 0.75pt solid; }
.bar { height: calc(var(--share) * 7.5rem); }
.legend p { display: flex; align-items: center; gap: 0.6rem; margin-top: 0.25rem; }
.legend .cell { width: 2.4rem; text-align: center; }
`;
