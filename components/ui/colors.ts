import type { ThemeName } from '../../contexts/ThemeContext';

const SHARED_COLORS = {
  onSummarySurface: '#FFFFFF',
  onSummarySurfaceVariant: '#B9C7E0',
  summaryProgress: '#5FD896',
  summaryOutline: 'rgba(255, 255, 255, 0.16)',
  switchThumb: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDF3',
  raisedSurface: '#FFFFFF',
  outline: '#7A8699',
  outlineVariant: '#D9DFE8',
  onSurface: '#0E1726',
  onSurfaceVariant: '#434F63',
  primary: '#0B4FC4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEAFF',
  onPrimaryContainer: '#083C96',
  success: '#0B6B3A',
  successContainer: '#D9F3E3',
  onSuccessContainer: '#07502B',
  attention: '#8A3F00',
  attentionContainer: '#FFE9CC',
  error: '#B3201A',
  onError: '#FFFFFF',
  errorContainer: '#FDE4E1',
  summarySurface: '#0E1F3D',
  backdrop: 'rgba(10, 15, 24, 0.5)',
  ripple: 'rgba(14, 23, 38, 0.12)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0A0F18',
  surface: '#141C2A',
  surfaceVariant: '#1F2A3C',
  raisedSurface: '#36455E',
  outline: '#6F7E96',
  outlineVariant: '#2A374C',
  onSurface: '#F1F4F9',
  onSurfaceVariant: '#AEB9CB',
  primary: '#8AB4FF',
  onPrimary: '#06204F',
  primaryContainer: '#17346B',
  onPrimaryContainer: '#D3E2FF',
  success: '#5FD896',
  successContainer: '#103D28',
  onSuccessContainer: '#B4F0CE',
  attention: '#FFC070',
  attentionContainer: '#43290A',
  error: '#FFA59D',
  onError: '#4A1512',
  errorContainer: '#4A1512',
  summarySurface: '#14284D',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  ripple: 'rgba(241, 244, 249, 0.14)',
};

export const COLORS: Record<ThemeName, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Blue is progress, green is complete, amber is attention, red is a conflict or a deletion. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  attention: { background: 'attentionContainer', foreground: 'attention' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
