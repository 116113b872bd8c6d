import type { CountryRights } from '@carnation/contract';

type Source = CountryRights['sources'][number];

/** Keyed by a source id of the data files, or by the prefix that one publisher's ids share. */
const SOURCES: Record<string, Source> = {
  ilga: { name: 'ILGA World', url: 'https://database.ilga.org/' },
  mignot: {
    name: 'J.-F. Mignot, Our World in Data',
    url: 'https://ourworldindata.org/grapher/same-sex-sexual-acts-legal-mignot',
  },
  hdt: { name: 'Human Dignity Trust', url: 'https://humandignitytrust.org/' },
  pew: {
    name: 'Pew Research Center',
    url: 'https://www.pewresearch.org/religion/fact-sheet/same-sex-marriage-around-the-world/',
  },
  'equality-caucus': {
    name: 'Global Equality Caucus',
    url: 'https://equalitycaucus.org/banct/info-hub/legislative-progress',
  },
  equaldex: { name: 'Equaldex', url: 'https://www.equaldex.com/' },
  wikipedia: {
    name: 'Wikipedia',
    url: 'https://en.wikipedia.org/wiki/LGBTQ_rights_by_country_or_territory',
  },
  'travel-notes': {
    name: 'Trans Travel Safety Map',
    url: 'https://github.com/Tiresias1/trans-travel-safety-map',
  },
  fcdo: { name: 'FCDO, elvau', url: 'https://github.com/elvau/startrek' },
  'news-caribbean': {
    name: 'Reuters',
    url: 'https://our.today/saint-lucia-court-strikes-down-laws-punishing-gay-sex-rights-groups-say',
  },
  'news-bf': {
    name: 'BNO News',
    url: 'https://bnonews.com/index.php/2025/09/burkina-faso-criminalizes-homosexuality-with-prison-terms-of-up-to-5-years',
  },
  'news-ne': {
    name: 'Associated Press',
    url: 'https://apnews.com/article/niger-homosexuality-criminalized-penal-code-junta-459e5bf803c32a0bc1c709d14aa3b070',
  },
  'news-sn': {
    name: 'The Citizen',
    url: 'https://www.thecitizen.co.tz/tanzania/news/africa/senegal-doubles-maximum-penalty-for-same-sex-activity-to-10-years-jail-5389200',
  },
  'news-na': { name: 'allAfrica', url: 'https://allafrica.com/stories/202407260218.html' },
  'news-bd': {
    name: 'Dhaka Tribune',
    url: 'https://www.dhakatribune.com/bangladesh/2016/04/27/bangladesh-stand-lgbt-issue',
  },
  'news-bn': {
    name: 'ITV News',
    url: 'https://www.itv.com/news/2019-04-03/brunei-gay-death-penalty-stoning-george-clooney-elton-john',
  },
  'news-kg': {
    name: 'Flüchtlingsrat NRW',
    url: 'https://frnrw.de/themen-a-z/konservative-wende-bezueglich-lsbtiq-rechte-in-kirgistan.html',
  },
  'news-ge': {
    name: 'Babel',
    url: 'https://babel.ua/en/news/111346-the-president-of-georgia-did-not-sign-anti-lgbt-bills-now-the-speaker-of-the-parliament-will-do-it',
  },
  'news-marriage': {
    name: 'News Is Out',
    url: 'https://newsisout.com/2025/09/global-roundup-countries-that-recently-legalized-same-sex-marriage/34170',
  },
  'news-adoption': {
    name: 'Earth Press News, Statista, Our Kids Are All Right',
    url: 'https://earthpressnews.com/rights-of-same-sex-parents-legal-adoption-in-a-minority-of-countries',
  },
  'news-conversion': {
    name: 'All View News, OUTtv, Gaynet',
    url: 'https://www.gaynet.it/faq-items/quali-stati-vietano-i-tentativi-di-conversione/',
  },
};

/** Returns each publisher of `sourceIds` once. */
export function getSources(sourceIds: string[]): Source[] {
  return Object.entries(SOURCES)
    .filter(([key]) => sourceIds.some(id => id === key || id.startsWith(`${key}-`)))
    .map(([, source]) => source);
}
