import type { ColorName } from './colors';

/** Pairs of foreground and background colours with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySurface' },
  sun: { foreground: 'sun', background: 'sunSurface' },
  partial: { foreground: 'partial', background: 'partialSurface' },
  shade: { foreground: 'shade', background: 'shadeSurface' },
  cold: { foreground: 'cold', background: 'coldSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  neutral: { foreground: 'textSecondary', background: 'background' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
