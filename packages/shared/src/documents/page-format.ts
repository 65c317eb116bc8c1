/** A4 and the margin of every document, in PostScript points. */
export const PAGE_FORMAT = { width: 595, height: 842, margin: 36 } as const;

/** Who applies the page margins: the HTML's `@page` rule, or the print engine (iOS). */
export type MarginSource = 'css' | 'engine';
