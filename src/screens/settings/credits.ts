/** The data, fonts and models in the app. `use` is a key of `settings.licenses.uses`. */
export const CREDITS = [
  {
    use: 'map',
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    use: 'map',
    name: 'Natural Earth',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com/',
  },
  { use: 'cities', name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  {
    use: 'countryNames',
    name: 'Unicode CLDR',
    license: 'Unicode License',
    url: 'https://cldr.unicode.org/',
  },
  { use: 'rights', name: 'ILGA World', license: '© ILGA World', url: 'https://database.ilga.org/' },
  {
    use: 'rights',
    name: 'Wikipedia contributors',
    license: 'CC BY-SA 4.0',
    url: 'https://en.wikipedia.org/wiki/LGBTQ_rights_by_country_or_territory',
  },
  { use: 'font', name: 'Outfit', license: 'OFL 1.1', url: 'https://openfontlicense.org/' },
  { use: 'font', name: 'Yeseva One', license: 'OFL 1.1', url: 'https://openfontlicense.org/' },
  { use: 'font', name: 'Noto Sans', license: 'OFL 1.1', url: 'https://openfontlicense.org/' },
  {
    use: 'faceCheck',
    name: 'MediaPipe BlazeFace',
    license: 'Apache 2.0',
    url: 'https://github.com/google-ai-edge/mediapipe',
  },
  {
    use: 'illustrations',
    name: 'Open Peeps, Pablo Stanley',
    license: 'CC0 1.0',
    url: 'https://www.openpeeps.com/',
  },
] as const;
