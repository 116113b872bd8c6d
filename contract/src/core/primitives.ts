import { z } from 'zod';

/** An id in a request. Lowercased, so that ids compare equal in code as they do in PostgreSQL. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const memberIdParamsSchema = z.object({ memberId: idSchema });

export const cityIdSchema = z.string().regex(/^\d{1,10}$/);
export const countryCodeSchema = z
  .string()
  .regex(/^[A-Za-z]{2}$/)
  .toUpperCase();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** An instant in a response, in ISO 8601 and UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request: ISO 8601 with an offset, from 1970 to 2199. Parses to a Date. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value))
  .pipe(z.date().min(new Date(0)).max(new Date('2200-01-01T00:00:00Z')));

export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ar'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type TextDirection = 'ltr' | 'rtl';

export function getLanguageDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}
