import { createRequire } from 'node:module';

const resolvePath = createRequire(import.meta.url).resolve;

/** The PDF's built-in fonts lack most accented letters, Greek and Cyrillic. */
export const FONT_PATHS = {
  regular: resolvePath('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolvePath('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

export const PDF_PALETTE = {
  text: '#1A1C26',
  textSecondary: '#5F6475',
  action: '#4560CF',
  danger: '#B23A3A',
  rule: '#E6E9F2',
  panel: '#EEF3FF',
  cream: '#FFF2C6',
  paper: '#FFFFFF',
};

export const TEXT_STYLES = {
  title: { font: 'bold', size: 26, color: PDF_PALETTE.text },
  longTitle: { font: 'bold', size: 18, color: PDF_PALETTE.text },
  monogram: { font: 'bold', size: 40, color: PDF_PALETTE.action },
  subtitle: { font: 'regular', size: 12, color: PDF_PALETTE.textSecondary },
  heading: { font: 'bold', size: 14, color: PDF_PALETTE.text },
  strong: { font: 'bold', size: 10, color: PDF_PALETTE.text },
  body: { font: 'regular', size: 10, color: PDF_PALETTE.text },
  detail: { font: 'regular', size: 9.5, color: PDF_PALETTE.textSecondary },
  accent: { font: 'bold', size: 9.5, color: PDF_PALETTE.action },
  alert: { font: 'bold', size: 9.5, color: PDF_PALETTE.danger },
  caption: { font: 'regular', size: 8, color: PDF_PALETTE.textSecondary },
} as const;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** A4, in points. */
export const PAGE = { left: 48, top: 48, width: 499, bottomMargin: 64 } as const;
