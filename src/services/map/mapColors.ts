import { darkColors, lightColors } from '@/theme/colors';
import type { MapColorScheme } from './mapView';

// Muted, so that pins in the primary colour are the strongest element on the map.
const lightMapColors = {
  noData: lightColors.border,
  countryside: '#EBF0E4',
  land: '#F5F0EF',
  park: '#D5E8CF',
  water: '#BBDAEC',
  minorRoad: lightColors.background,
  minorRoadCasing: '#E9E1E0',
  majorRoad: lightColors.background,
  majorRoadCasing: '#E0D5D5',
  highway: '#F8D3DB',
  highwayCasing: lightColors.primaryDisabled,
  rail: '#CFC5C7',
  localityLabel: lightColors.textBody,
  neighbourhoodLabel: '#73545C',
  roadLabel: lightColors.textSecondary,
  stationLabel: '#3B6189',
  labelHalo: '#FCFAFA',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  noData: darkColors.background,
  countryside: '#191D1A',
  land: '#221F21',
  park: '#1E2E24',
  water: '#142A3B',
  minorRoad: '#322E31',
  minorRoadCasing: '#221F21',
  majorRoad: '#454043',
  majorRoadCasing: '#1A1819',
  highway: '#64333F',
  highwayCasing: darkColors.tint,
  rail: '#484245',
  localityLabel: darkColors.textBody,
  neighbourhoodLabel: '#C7ABB2',
  roadLabel: darkColors.textSecondary,
  stationLabel: '#8FB4D9',
  labelHalo: '#1A1819',
};

export const MAP_COLORS: Record<MapColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};
