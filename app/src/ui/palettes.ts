const light = {
  ground: '#F2F3F5',
  surface: '#FFFFFF',
  /** A control's own ground, on either of the two above. */
  fill: '#E6E8EC',
  /** The chosen part of a control, on `fill`. */
  raised: '#FFFFFF',
  line: '#DCDFE4',
  /** The edge of a control that has no other sign, such as an empty star. */
  outline: '#838A94',
  text: '#14171A',
  muted: '#5B616A',
  accent: '#086F6B',
  onAccent: '#FFFFFF',
  accentTint: '#DCEFED',
  danger: '#B3261E',
  dangerTint: '#FBE9E7',
  good: '#1F6F2C',
  goodTint: '#E3F2E3',
  date: '#1D5FD1',
  dateTint: '#E6EEFC',
  sex: '#C22A3A',
  sexTint: '#FCEBED',
  both: '#7A3DC8',
  bothTint: '#F1EAFB',
  scrim: 'rgba(10, 12, 14, 0.45)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ground: '#0B0C0E',
  surface: '#1B1D20',
  fill: '#2A2D32',
  raised: '#484C54',
  line: '#303339',
  outline: '#7A818B',
  text: '#F3F4F6',
  muted: '#A3A9B2',
  accent: '#4FD1C5',
  onAccent: '#04211F',
  accentTint: '#143533',
  danger: '#FF9A90',
  dangerTint: '#3A1C1A',
  good: '#7ED68B',
  goodTint: '#19351F',
  date: '#7FB0FF',
  dateTint: '#1C2B45',
  sex: '#FF8F98',
  sexTint: '#40212A',
  both: '#C6A2FF',
  bothTint: '#30254A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };
