export const lightColors = {
  ground: '#FFFFFF',
  raised: '#FFFFFF',
  tile: '#F1F3EF',
  text: '#313131',
  muted: '#5F696C',
  divider: '#E5E5E5',
  inputBorder: '#8B9497',
  action: '#4F6E2C',
  onAction: '#FFFFFF',
  accent: '#9BC631',
  onAccent: '#1C1C1E',
  danger: '#B3261E',
  pending: '#8A5A00',
  info: '#1B5FA8',
  /** The ground of a hazard's marker and of a warning, in both themes. */
  alarm: '#B3261E',
  /** For text and glyphs on `alarm`, a gradient tile or a type's colour. */
  onColor: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** The colours that carry a meaning, and stay readable on their own tint. */
export type Tone = 'action' | 'danger' | 'pending' | 'info' | 'muted';

export const darkColors: Colors = {
  ...lightColors,
  ground: '#262626',
  raised: '#313133',
  tile: '#3A3A3C',
  text: '#E8E8E8',
  muted: '#B0B6B8',
  divider: '#424244',
  action: '#9BC631',
  onAction: '#1C1C1E',
  danger: '#FF9A90',
  pending: '#FFC247',
  info: '#8DBBF5',
};

export const gradients = {
  olive: ['#4F6E2C', '#3A5220'],
  slate: ['#404E69', '#283145'],
  rust: ['#9A3A12', '#6B260B'],
  teal: ['#0B6E8A', '#084C60'],
} as const;

/** A six-digit hex colour at 12%. */
export function tint(color: string): string {
  return `${color}1F`;
}
