export const CITY_IDS = {
  chicago: '4887398',
  bangkok: '1609350',
  berlin: '2950159',
  montevideo: '3441575',
  /** In a high-risk country. */
  kampala: '232422',
};
