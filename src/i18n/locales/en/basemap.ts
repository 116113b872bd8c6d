export const basemap = {
  label: 'Map of {{cityName}}',
  attribution: '© OpenStreetMap contributors · GeoNames',
} as const;
