export const HUES = [
  'green',
  'orange',
  'cyan',
  'purple',
  'indigo',
  'teal',
  'pink',
  'yellow',
  'brown',
  'slate',
  'blue',
  'income',
] as const;
export type Hue = (typeof HUES)[number];

/** `danger` marks errors and overspending, so no category can have it as its hue. */
export type Accent = Hue | 'danger';

export interface HueColors {
  icon: string;
  tile: string;
  chart: string;
}

const lightColors = {
  background: '#F8FAFF',
  card: '#FFFFFF',
  border: '#E8EAED',
  /** Keypad keys, chart tracks and pressed rows. */
  fill: '#EEF2F8',
  /** The selected segment on a `fill` track. */
  raised: '#FFFFFF',
  /** Sheet handles, page dots and skeletons. */
  inactive: '#D5DDEB',
  /** The outline of an unchecked control. */
  outline: '#80868B',
  text: '#202124',
  textSecondary: '#5F6368',
  primary: '#1A73E8',
  onPrimary: '#FFFFFF',
  accent: '#1660C7',
  tint: '#E8F0FE',
  bubble: '#1A73E8',
  chart: '#1A73E8',
  chartMuted: '#A8C7FA',
  income: '#137333',
  /** The budget bar from 80%. Text takes `caution`, which has enough contrast. */
  warning: '#F2A100',
  onWarning: '#202124',
  caution: '#8F5700',
  cautionTint: '#FEF7E0',
  cautionOutline: '#F6E3A8',
  streak: '#D9570B',
  danger: '#C5221F',
  dangerFill: '#D93025',
  scrim: 'rgba(15, 23, 42, 0.45)',
  inverse: '#202124',
  onInverse: '#FFFFFF',
  inverseAccent: '#8AB4F8',
  onGradient: '#FFFFFF',
  onGradientSecondary: 'rgba(255, 255, 255, 0.93)',
  onGradientFill: 'rgba(255, 255, 255, 0.16)',
  onGradientDecoration: 'rgba(255, 255, 255, 0.06)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B1220',
  card: '#111827',
  border: '#263244',
  fill: '#1C2638',
  raised: '#334155',
  inactive: '#334155',
  outline: '#94A3B8',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  primary: '#2563EB',
  accent: '#8AB4F8',
  tint: '#17345C',
  bubble: '#285EA8',
  chart: '#8AB4F8',
  chartMuted: '#2F5590',
  income: '#68D391',
  warning: '#F6C453',
  caution: '#F6C453',
  cautionTint: '#2B2616',
  cautionOutline: '#54461C',
  streak: '#FDA56B',
  danger: '#FF8178',
  scrim: 'rgba(0, 0, 0, 0.6)',
  inverse: '#F8FAFC',
  onInverse: '#111827',
  inverseAccent: '#1967D2',
};

const lightHues: Record<Accent, HueColors> = {
  green: { icon: '#44700D', tile: '#ECF7D9', chart: '#7CB82F' },
  orange: { icon: '#AD4E00', tile: '#FFEEDF', chart: '#F98A3C' },
  cyan: { icon: '#0E6F8A', tile: '#DFF5FA', chart: '#22B3D6' },
  purple: { icon: '#7E22CE', tile: '#F3E8FF', chart: '#A862F0' },
  indigo: { icon: '#4338CA', tile: '#E9EAFE', chart: '#5B6CF0' },
  teal: { icon: '#0F766E', tile: '#DAF5EF', chart: '#1DB8A0' },
  pink: { icon: '#BE185D', tile: '#FCE7F3', chart: '#EE6AA7' },
  yellow: { icon: '#856200', tile: '#FEF3C7', chart: '#F2BB2E' },
  brown: { icon: '#7A5140', tile: '#F3EAE4', chart: '#A9806B' },
  slate: { icon: '#475569', tile: '#EDF1F6', chart: '#94A3B8' },
  blue: { icon: '#1967D2', tile: '#E8F0FE', chart: '#1A73E8' },
  income: { icon: '#137333', tile: '#E6F4EA', chart: '#1E8E3E' },
  danger: { icon: '#C5221F', tile: '#FCE8E6', chart: '#D93025' },
};

const DARK_TILE_ALPHA_HEX = '29';

function createDarkHue(color: string): HueColors {
  return { icon: color, tile: `${color}${DARK_TILE_ALPHA_HEX}`, chart: color };
}

const darkHues: Record<Accent, HueColors> = {
  green: createDarkHue('#A3D65C'),
  orange: createDarkHue('#FDA56B'),
  cyan: createDarkHue('#5FD0EA'),
  purple: createDarkHue('#CFA2FB'),
  indigo: createDarkHue('#A5B0FC'),
  teal: createDarkHue('#55D9C3'),
  pink: createDarkHue('#F99BC8'),
  yellow: createDarkHue('#F6C453'),
  brown: createDarkHue('#D6B29E'),
  slate: createDarkHue('#B4C0D0'),
  blue: createDarkHue('#8AB4F8'),
  income: createDarkHue('#68D391'),
  danger: createDarkHue('#FF8178'),
};

export type GradientName =
  | 'spending'
  | 'places'
  | 'mostActive'
  | 'people'
  | 'balance'
  | 'evening'
  | 'discovery'
  | 'backdrop';
type Gradients = Record<GradientName, readonly [string, string]>;

const lightGradients: Gradients = {
  spending: ['#1967D2', '#3B2DB0'],
  places: ['#0F766E', '#124A6B'],
  mostActive: ['#C2410C', '#9D174D'],
  people: ['#8B35D6', '#45229A'],
  balance: ['#1558C0', '#123F8C'],
  evening: ['#1E3A8A', '#3B2A7E'],
  discovery: ['#E8F0FE', '#F1E9FF'],
  backdrop: ['#D2E3FC', lightColors.background],
};

const darkGradients: Gradients = {
  ...lightGradients,
  discovery: ['#172B4D', '#2A2150'],
  backdrop: ['#15305A', darkColors.background],
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  hues: Record<Accent, HueColors>;
  gradients: Gradients;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  hues: lightHues,
  gradients: lightGradients,
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  hues: darkHues,
  gradients: darkGradients,
};

/** The logo has the same colours in both themes. */
export const logoColors = {
  gradientStart: '#2B83F6',
  gradientEnd: '#1558C0',
  page: '#FFFFFF',
  lines: '#1A6AD9',
  binding: '#8AB4F8',
} as const;

/** Each weight is its own family: Android ignores `fontWeight` for a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  numberLarge: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  number: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const spacing = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  cardGap: 12,
} as const;

export const radii = { tile: 12, control: 14, card: 16, bubble: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  header: 56,
  row: 48,
  button: 52,
  tile: 40,
  smallTile: 32,
  chip: 36,
  touchTarget: 44,
  /** The bottom padding that lets a list scroll clear of the floating Add button. */
  addButtonClearance: 88,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.04)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.22)',
} as const;
