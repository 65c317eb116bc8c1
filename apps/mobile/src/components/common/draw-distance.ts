/** For a list whose items all change at a keystroke: FlashList renders twice this off screen. */
export const SHORT_DRAW_DISTANCE = 150;
