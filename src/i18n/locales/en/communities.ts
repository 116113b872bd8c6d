export const communities = {
  discover: 'Discover',
  allCities: 'All cities',
  noResultsHint: 'Check the spelling, or try a wider search.',
  name: 'Name',
  description: 'Description',
  city: 'City',
  saved: 'Your changes are saved.',
  posts: 'Posts',
  noPosts: 'No posts yet',
} as const;
