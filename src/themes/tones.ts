import type { ColorName } from './colors';

/** The meaning of a status, which decides its colours in every component. */
export type Tone =
  'neutral' | 'success' | 'info' | 'warning' | 'waitlist' | 'danger';

interface ToneColors {
  foreground: ColorName;
  background: ColorName;
}

export const toneColors: Record<Tone, ToneColors> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successBackground' },
  info: { foreground: 'info', background: 'infoBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  waitlist: { foreground: 'waitlist', background: 'waitlistBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};

/** Decorative colours, equal in both schemes. Their contrast is too low for text. */
export const toneAccents: Record<Tone, string> = {
  neutral: '#9AA19C',
  success: '#62C268',
  info: '#4A90E2',
  warning: '#EBA31C',
  waitlist: '#9565DC',
  danger: '#E05252',
};
