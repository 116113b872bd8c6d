export const communities = {
  discover: 'Découvrir',
  allCities: 'Toutes les villes',
  noResultsHint: 'Vérifie l’orthographe ou élargis ta recherche.',
  name: 'Nom',
  description: 'Description',
  city: 'Ville',
  saved: 'Modifications enregistrées.',
  posts: 'Publications',
  noPosts: 'Pas encore de publications',
};
