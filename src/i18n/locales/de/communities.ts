export const communities = {
  discover: 'Entdecken',
  allCities: 'Alle Städte',
  noResultsHint: 'Prüfe die Schreibweise oder erweitere die Suche.',
  name: 'Name',
  description: 'Beschreibung',
  city: 'Stadt',
  saved: 'Änderungen gespeichert.',
  posts: 'Beiträge',
  noPosts: 'Noch keine Beiträge',
};
