export const PALETTE = {
  action: '#4560CF',
  actionOnDark: '#B4C6FF',
  periwinkle: '#8CA9FF',
  periwinkleLight: '#DCE4FF',
  periwinkleSoft: '#E3EAFF',
  periwinkleFaint: '#EEF3FF',
  cream: '#FFF8DE',
  creamStrong: '#FFF2C6',

  page: '#F5F7FC',
  card: '#FFFFFF',
  cardBorder: '#E6E9F2',
  inputBorder: '#DADEEA',
  checkboxBorder: '#858CA3',
  muted: '#EFF1F7',
  mutedMarker: '#C5CADB',
  backdrop: 'rgba(26, 28, 38, 0.45)',
  transparent: 'transparent',

  text: '#1A1C26',
  textSecondary: '#5F6475',
  textOnAction: '#FFFFFF',

  danger: '#B23A3A',
  dangerSoft: '#FDEAEA',
  dangerCard: '#FFF4F3',
  dangerBorder: '#F6D5D2',
  dangerMarker: '#DD5047',
  success: '#1F7350',
  successSoft: '#E5F5EE',
  successMarker: '#35A572',
  warning: '#854F0B',
  warningMarker: '#DDA020',
  medication: '#5E4A94',
  medicationSoft: '#F0E9FF',
  rose: '#FCE8F3',
  peach: '#FFE9E2',
} as const;

export type ColorName = keyof typeof PALETTE;

/** Foreground and background pairs with a contrast of 4.5:1 or more. */
export const TONES = {
  action: { foreground: 'action', background: 'periwinkleFaint' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'creamStrong' },
  medication: { foreground: 'medication', background: 'medicationSoft' },
  neutral: { foreground: 'textSecondary', background: 'muted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const AVATAR_COLORS = [
  'creamStrong',
  'medicationSoft',
  'periwinkleSoft',
  'successSoft',
  'rose',
  'peach',
] as const satisfies ColorName[];
