export type ColorScheme = 'light' | 'dark';

export type Tone = 'primary' | 'warning' | 'success' | 'error' | 'neutral';

interface ToneColors {
  /** Text, icons and fills. Passes WCAG AA on `tint`, on the surface and on the page. */
  color: string;
  /** Text on a fill of `color`. */
  onColor: string;
  tint: string;
  border: string;
}

export interface Palette {
  colors: {
    page: string;
    surface: string;
    text: string;
    secondaryText: string;
    placeholder: string;
    /** The outline of an input, at 3:1 or more. */
    outline: string;
    /** The outline of a control that its label already identifies. */
    border: string;
    divider: string;
    hoverOverlay: string;
    pressOverlay: string;
    backdrop: string;
    inverseSurface: string;
    inverseText: string;
    inversePrimary: string;
    /** Signatures, logos and document previews are ink on paper in both color schemes. */
    paper: string;
    ink: string;
  };
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

const PRINT_COLORS = { paper: '#ffffff', ink: '#141414' };

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    colors: {
      ...PRINT_COLORS,
      page: '#f5f5f5',
      surface: '#ffffff',
      text: '#262626',
      secondaryText: '#595959',
      placeholder: '#707070',
      outline: '#8c8c8c',
      border: '#d9d9d9',
      divider: '#f0f0f0',
      hoverOverlay: 'rgba(0, 48, 140, 0.05)',
      pressOverlay: 'rgba(0, 0, 0, 0.12)',
      backdrop: '#000000',
      inverseSurface: '#262626',
      inverseText: '#ffffff',
      inversePrimary: '#91caff',
    },
    tones: {
      primary: { color: '#0958d9', onColor: '#ffffff', tint: '#e6f4ff', border: '#91caff' },
      warning: { color: '#ad4e00', onColor: '#ffffff', tint: '#fff7e6', border: '#ffd591' },
      success: { color: '#237804', onColor: '#ffffff', tint: '#f6ffed', border: '#b7eb8f' },
      error: { color: '#cf1322', onColor: '#ffffff', tint: '#fff1f0', border: '#ffa39e' },
      neutral: { color: '#595959', onColor: '#ffffff', tint: '#f0f0f0', border: '#d9d9d9' },
    },
    shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.08)', raised: '0 6px 20px rgba(0, 0, 0, 0.16)' },
  },
  dark: {
    colors: {
      ...PRINT_COLORS,
      page: '#141414',
      surface: '#1f1f1f',
      text: '#ffffff',
      secondaryText: '#a6a6a6',
      placeholder: '#8c8c8c',
      outline: '#8c8c8c',
      border: '#434343',
      divider: '#303030',
      hoverOverlay: 'rgba(255, 255, 255, 0.04)',
      pressOverlay: 'rgba(255, 255, 255, 0.16)',
      backdrop: '#000000',
      inverseSurface: '#f0f0f0',
      inverseText: '#262626',
      inversePrimary: '#0958d9',
    },
    tones: {
      primary: { color: '#3c9ae8', onColor: '#000000', tint: '#11263c', border: '#15395b' },
      warning: { color: '#d87a16', onColor: '#000000', tint: '#2b1d11', border: '#593815' },
      success: { color: '#49aa19', onColor: '#000000', tint: '#162912', border: '#274916' },
      error: { color: '#f37370', onColor: '#000000', tint: '#361417', border: '#58181c' },
      neutral: { color: '#a6a6a6', onColor: '#000000', tint: '#2a2a2a', border: '#434343' },
    },
    shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.4)', raised: '0 6px 20px rgba(0, 0, 0, 0.6)' },
  },
};

/** The mark and the Agenda header keep the colors of the app icon in both color schemes. */
export const BRAND_COLORS = PALETTES.light.tones.primary;
