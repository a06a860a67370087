export type PaletteName = 'light' | 'dark' | 'satellite';

export interface Palette {
  water: string;
  land: string;
  urban: string;
  park: string;
  building: string;
  border: string;
  highway: string;
  street: string;
  label: string;
  halo: string;
}

export const PALETTES: Record<PaletteName, Palette> = {
  light: {
    water: '#b1d6ef',
    land: '#f3f0e4',
    urban: '#ebe4d6',
    park: '#cde5b4',
    building: '#dfd7c7',
    border: '#a79fb8',
    highway: '#f5d7a6',
    street: '#ffffff',
    label: '#46494f',
    halo: '#ffffff',
  },
  dark: {
    water: '#11233c',
    land: '#2d313a',
    urban: '#25282f',
    park: '#1d3024',
    building: '#2d3038',
    border: '#5d6272',
    highway: '#454953',
    street: '#40444e',
    label: '#b4b9c4',
    halo: '#14161a',
  },
  satellite: {
    water: '#0b2a40',
    land: '#3d4630',
    urban: '#4b4c43',
    park: '#2c4423',
    building: '#706d64',
    border: '#ffffff80',
    highway: '#e6c98a70',
    street: '#8b897f',
    label: '#ffffff',
    halo: '#10141c',
  },
};
