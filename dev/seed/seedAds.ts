import { endpoints } from '@carnation/contract';
import { renderScene } from './illustrations';
import type { Seeder } from './seedContext';

export const seedAds: Seeder = async ({ getMember }) => {
  const moderator = getMember('Robin');
  await moderator.api.call(endpoints.createAd, {
    advertiser: 'Green Room Books',
    title: 'Stories with us in them',
    text: 'Queer-owned since 1988. Members get a tenth off their first order.',
    linkUrl: 'https://books.example',
    photoUrl: (await moderator.createUpload(await renderScene('books'))).url,
    countryCode: 'US',
  });
};
