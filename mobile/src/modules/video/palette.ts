/** Video sits on a dark ground in both themes. */
export const videoColors = {
  ground: '#16181A',
  fullScreen: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
