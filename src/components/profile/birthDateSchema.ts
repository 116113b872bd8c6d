import { getAge, MAX_AGE, MIN_AGE } from '@carnation/contract';
import { z } from 'zod';

export const birthDateSchema = z.iso
  .date()
  .refine(birthDate => getAge(birthDate, new Date()) >= MIN_AGE, { params: { rule: 'underage' } })
  .refine(birthDate => getAge(birthDate, new Date()) <= MAX_AGE, {
    params: { rule: 'invalidBirthYear' },
  });
