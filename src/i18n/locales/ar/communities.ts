export const communities = {
  discover: 'استكشاف',
  allCities: 'كل المدن',
  noResultsHint: 'تحقق من الإملاء أو وسّع نطاق البحث.',
  name: 'الاسم',
  description: 'الوصف',
  city: 'المدينة',
  saved: 'تم حفظ تغييراتك.',
  posts: 'المنشورات',
  noPosts: 'لا منشورات بعد',
};
