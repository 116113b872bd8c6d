export const communities = {
  discover: 'Descubrir',
  allCities: 'Todas las ciudades',
  noResultsHint: 'Revisa la ortografía o amplía la búsqueda.',
  name: 'Nombre',
  description: 'Descripción',
  city: 'Ciudad',
  saved: 'Cambios guardados.',
  posts: 'Publicaciones',
  noPosts: 'Aún no hay publicaciones',
};
