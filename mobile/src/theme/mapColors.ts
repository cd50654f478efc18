import { useScheme } from './useColors';

/** The base map stays pale, so that prices stand out on it. */
const light = {
  water: '#CFE4F6',
  abroad: '#E6EAEC',
  land: '#F3F3F0',
  patchA: '#F3F1EA',
  patchB: '#E8EFE3',
  patchC: '#F5ECE3',
  patchD: '#E9EDF0',
  estate: '#F4EFE6',
  campus: '#E9EDF3',
  park: '#DCEBD5',
  building: '#E3E1DC',
  road: '#FFFFFF',
  roadEdge: '#DFDEDA',
  highway: '#FDEBC8',
  highwayEdge: '#EFD9AF',
  rail: '#C3C6CC',
  subway: '#B4C3DE',
  patchEdge: '#FFFFFF',
  border: '#C6C3CF',
  regionName: '#565D69',
  roadName: '#686E79',
  landmarkName: '#4A7248',
  stationName: '#3D5F9B',
  tagEdge: '#D3D6DC',
  shadow: 'rgba(17, 20, 28, 0.13)',

  school: '#187A47',
  academy: '#7249D1',
  commercial: '#A86400',
  facilities: '#0E7C93',
  development: '#C2306F',
};

const dark: MapColors = {
  water: '#121C2A',
  abroad: '#191C22',
  land: '#1C1E23',
  patchA: '#202227',
  patchB: '#1D2523',
  patchC: '#272425',
  patchD: '#1F232C',
  estate: '#222328',
  campus: '#1F242D',
  park: '#1B2923',
  building: '#2B2D34',
  road: '#32353D',
  roadEdge: '#17181C',
  highway: '#48423A',
  highwayEdge: '#17181C',
  rail: '#41454E',
  subway: '#3E4C68',
  patchEdge: '#33363E',
  border: '#4A4C5A',
  regionName: '#AEB3BC',
  roadName: '#949AA4',
  landmarkName: '#7FAB88',
  stationName: '#93B1E4',
  tagEdge: '#4C515B',
  shadow: 'rgba(0, 0, 0, 0.4)',

  school: '#3DBF7C',
  academy: '#A588F0',
  commercial: '#E9A23B',
  facilities: '#45BBD3',
  development: '#F073A8',
};

export type MapColors = typeof light;

export const useMapColors = (): MapColors => ({ light, dark })[useScheme()];
