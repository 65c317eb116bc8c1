/** For text that neither scrolls nor wraps: the header, and the seven cells of a week. */
export const MAX_FIXED_FONT_SCALE = 1.3;
