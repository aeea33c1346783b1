/** Each is dark enough to carry a marker's white glyph. */
export const TYPE_COLORS = {
  teal: '#0B6E8A',
  blue: '#1B5FA8',
  slate: '#44617B',
  purple: '#6B3FA0',
  pink: '#A23B72',
  red: '#B3261E',
  orange: '#B5470F',
  brown: '#8A5A00',
  olive: '#4F6E2C',
  green: '#2F6B45',
  grey: '#5F696C',
  black: '#313131',
};

export const typeColorNames = Object.keys(TYPE_COLORS) as (keyof typeof TYPE_COLORS)[];
