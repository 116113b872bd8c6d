export const communities = {
  discover: 'Descobrir',
  allCities: 'Todas as cidades',
  noResultsHint: 'Confira a grafia ou amplie a busca.',
  name: 'Nome',
  description: 'Descrição',
  city: 'Cidade',
  saved: 'Alterações salvas.',
  posts: 'Publicações',
  noPosts: 'Nenhuma publicação ainda',
};
