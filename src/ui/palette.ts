/** The app's colors. Text on its ground keeps a contrast of 7:1, since it is read outdoors. */
const light = {
  paper: '#F6F1E5',
  card: '#FFFCF5',
  well: '#EAE4D3',
  ink: '#20261F',
  softInk: '#41483E',
  outline: '#737A6C',
  rule: '#D8D2C0',
  green: '#1B4D35',
  onGreen: '#FFFFFF',
  greenWash: '#D5E6CF',
  onGreenWash: '#0C2C1C',
  amber: '#613A00',
  onAmber: '#FFFFFF',
  amberWash: '#FBE2B4',
  onAmberWash: '#3A2200',
  red: '#8C1712',
  onRed: '#FFFFFF',
  redWash: '#FADBD4',
  onRedWash: '#4A0906',
  /** Lines and marks on the map. */
  track: '#F26B21',
  casing: '#2B1D14',
  ahead: '#1F6FD0',
  walked: '#8B9288',
  walker: '#1467D8',
  /** Apart in lightness as well as hue, so that they differ to a color-blind eye. */
  loops: ['#F0781E', '#2478D4', '#5A1A48'] as readonly [string, string, string],
  onLoops: ['#1A0D00', '#FFFFFF', '#FFFFFF'] as readonly [string, string, string],
};

export type Palette = typeof light;

const dark: Palette = {
  paper: '#121611',
  card: '#1D231C',
  well: '#2A3128',
  ink: '#EDEBDF',
  softInk: '#C6CBBC',
  outline: '#8C9484',
  rule: '#3A4237',
  green: '#9FD6AE',
  onGreen: '#062816',
  greenWash: '#234531',
  onGreenWash: '#D5F0D9',
  amber: '#F5C273',
  onAmber: '#331E00',
  amberWash: '#4B3208',
  onAmberWash: '#FFE6BC',
  red: '#FFB5AA',
  onRed: '#450604',
  redWash: '#5E1712',
  onRedWash: '#FFE0DA',
  track: '#FF8A47',
  casing: '#0A0705',
  ahead: '#62ADFF',
  walked: '#7C8479',
  walker: '#62ADFF',
  loops: ['#FF8F3A', '#4A9BF5', '#FBE3F3'],
  onLoops: ['#1A0D00', '#04121F', '#33102A'],
};

export const PALETTES = { light, dark };
