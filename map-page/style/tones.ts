import type { LandKind } from '../../src/core/map/tileSchema';

/** MapLibre reads a face's weight and slant from its name. */
export const FONTS = { medium: 'Figtree Medium', bold: 'Figtree Bold', italic: 'Figtree Italic' };

/** The base map stays pale and low in color, so that routes are the strongest thing on it. */
const light = {
  ground: '#F4EFE3',
  land: {
    park: '#DCE6C2',
    grass: '#E1E9C8',
    wood: '#C2D6AB',
    scrub: '#D1DEB6',
    wetland: '#CADDC6',
    cemetery: '#D0DCBE',
    garden: '#E2E7CA',
    pitch: '#CCDFBE',
    farm: '#EEEDD3',
    sand: '#F1E4BE',
    campus: '#F0E7D3',
    works: '#ECE6DC',
    plaza: '#FAF7EE',
  } satisfies Record<LandKind, string>,
  parkEdge: '#B3C898',
  tree: '#B4CC9B',
  contour: '#8A7A48',
  water: '#AACFDA',
  shore: '#8DBAC9',
  building: '#E6DECD',
  buildingEdge: '#D4C9B3',
  barrier: '#B9B29C',
  street: '#FFFEFA',
  streetEdge: '#D9CFB9',
  main: '#FCEDC6',
  mainEdge: '#DCC592',
  rail: '#ABA596',
  path: '#8A6B47',
  pathBed: '#FBF8EC',
  halo: '#F9F6EB',
  place: '#3B3F35',
  streetName: '#5A574B',
  parkName: '#35592F',
  waterName: '#2A5C70',
  spot: '#654E30',
  station: '#44526B',
};

export type Tones = typeof light;

const dark: Tones = {
  ground: '#1C1F1B',
  land: {
    park: '#233022',
    grass: '#253223',
    wood: '#1E3925',
    scrub: '#233524',
    wetland: '#20352F',
    cemetery: '#243027',
    garden: '#242C21',
    pitch: '#283B2B',
    farm: '#22261C',
    sand: '#353224',
    campus: '#23241E',
    works: '#212220',
    plaza: '#2A2D28',
  },
  parkEdge: '#35492F',
  tree: '#2A472E',
  contour: '#A3A878',
  water: '#1E3C4C',
  shore: '#2D566A',
  building: '#292C27',
  buildingEdge: '#363A33',
  barrier: '#484D42',
  street: '#3C4139',
  streetEdge: '#171A16',
  main: '#58543F',
  mainEdge: '#171A16',
  rail: '#5B6059',
  path: '#B3A17E',
  pathBed: '#161C15',
  halo: '#171B16',
  place: '#DEDDD0',
  streetName: '#B4B7A9',
  parkName: '#A5CB9C',
  waterName: '#8FC0D6',
  spot: '#D0BD9B',
  station: '#A9B8D4',
};

export const TONES = { light, dark };
export type Shade = keyof typeof TONES;
