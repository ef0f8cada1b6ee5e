import { darkTheme, lightTheme, type Colors, type Theme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The text colours that stand on each background colour. */
const TEXTS_BY_BACKGROUND: Partial<Record<keyof Colors, (keyof Colors)[]>> = {
  background: ['text', 'textSecondary', 'accent', 'income', 'caution', 'danger'],
  card: ['text', 'textSecondary', 'accent', 'income', 'caution', 'danger'],
  fill: ['text', 'textSecondary', 'accent', 'income', 'caution', 'danger'],
  tint: ['text', 'textSecondary', 'accent', 'income'],
  cautionTint: ['text', 'textSecondary', 'accent', 'income', 'caution'],
  raised: ['text'],
  primary: ['onPrimary'],
  bubble: ['onPrimary'],
  dangerFill: ['onPrimary'],
  inverse: ['onInverse', 'inverseAccent'],
  onGradient: ['primary'],
};

/** A name, a text colour, and the layers behind the text from the top down. */
type Pair = [name: string, text: string, ...layers: string[]];

function listPairs({ colors, hues, gradients }: Theme): Pair[] {
  const { discovery, backdrop, ...darkGradients } = gradients;
  return [
    ...Object.entries(TEXTS_BY_BACKGROUND).flatMap(([background, texts]) =>
      texts.map((text): Pair => [
        `${text} on ${background}`,
        colors[text],
        colors[background as keyof Colors],
      ]),
    ),
    ...Object.entries(hues).flatMap(([name, { icon, tile }]): Pair[] => [
      [`${name} on its tile`, icon, tile, colors.card],
      [`${name} on card`, icon, colors.card],
    ]),
    ...(['text', 'textSecondary', 'accent'] as const).flatMap((text): Pair[] => [
      [`${text} on the error banner`, colors[text], hues.danger.tile, colors.background],
      ...[...discovery, ...backdrop].map((stop): Pair => [
        `${text} on gradient ${stop}`,
        colors[text],
        stop,
      ]),
    ]),
    ...Object.values(darkGradients)
      .flat()
      .map((stop): Pair => [`onGradientSecondary on ${stop}`, colors.onGradientSecondary, stop]),
    ...[...gradients.balance, ...gradients.evening].map((stop): Pair => [
      `a tonal button on ${stop}`,
      colors.onGradient,
      colors.onGradientFill,
      stop,
    ]),
  ];
}

/** Reads `#RRGGBB`, `#RRGGBBAA` or `rgba()`. */
function parseColor(color: string) {
  const isHex = color.startsWith('#');
  const values = isHex
    ? color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16))
    : color.match(/[\d.]+/g)!.map(Number);
  return { channels: values.slice(0, 3), alpha: isHex ? (values[3] ?? 255) / 255 : values[3]! };
}

function blendLayers(layers: string[]): number[] {
  return layers
    .map(parseColor)
    .reduceRight(
      (below, { channels, alpha }) =>
        channels.map((value, index) => value * alpha + below[index]! * (1 - alpha)),
      [0, 0, 0],
    );
}

/** As WCAG 2 defines it. */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = blendLayers(layers)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(text: string, layers: string[]): number {
  const luminances = [getLuminance([text, ...layers]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures black on white as 21', () => {
  expect(getContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives all text of the %s theme a contrast of 4.5', (_name, theme) => {
  const contrasts = listPairs(theme).map(([name, text, ...layers]) => ({
    name,
    contrast: getContrast(text, layers),
  }));

  expect(contrasts.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
});
