export type Hue =
  | 'green'
  | 'blue'
  | 'amber'
  | 'orange'
  | 'red'
  | 'violet'
  | 'teal'
  | 'pink'
  | 'slate';

export const HUES: Record<
  Hue,
  { fill: string; onLight: string; onDark: string }
> = {
  green: { fill: '#10B981', onLight: '#047857', onDark: '#34D399' },
  blue: { fill: '#3B82F6', onLight: '#1D4ED8', onDark: '#7DB7FB' },
  amber: { fill: '#EAB308', onLight: '#92600A', onDark: '#FBBF24' },
  orange: { fill: '#F97316', onLight: '#BA3D0B', onDark: '#FB923C' },
  red: { fill: '#EF4444', onLight: '#B91C1C', onDark: '#FB8A8A' },
  violet: { fill: '#8B5CF6', onLight: '#6D28D9', onDark: '#B9A4FC' },
  teal: { fill: '#14B8A6', onLight: '#0F766E', onDark: '#2DD4BF' },
  pink: { fill: '#EC4899', onLight: '#BE185D', onDark: '#F68AC3' },
  slate: { fill: '#64748B', onLight: '#475569', onDark: '#CBD5E1' },
};

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  control: '#F1F5F9',
  border: '#E2E8F0',
  skeleton: '#DCE3ED',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  warning: '#D95B0C',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BFD0F5',
  heroControl: '#FFFFFF29',
  switchTrack: '#8695AB',
  switchThumb: '#FFFFFF',
  backdrop: '#02061799',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  control: '#293548',
  border: '#2F3D52',
  skeleton: '#334155',
  text: '#F8FAFC',
  secondaryText: '#9DABBF',
  accent: '#60A5FA',
  onAccent: '#0F172A',
  hero: '#172554',
  switchTrack: '#64748B',
  backdrop: '#020617B3',
};

/** Appends an alpha channel to a `#RRGGBB` color. */
export const applyOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
