import {z} from 'zod';
import type {LocalizedText} from '../text/language';

export const GENRES = [
  'drama',
  'comedy',
  'musical',
  'classic',
  'thriller',
  'family',
  'dance',
  'opera',
  'experimental',
  'solo',
  'standup',
  'revue',
  'circus',
  'concert',
] as const;

export type Genre = (typeof GENRES)[number];

export const genreSchema = z.enum(GENRES);

export const GENRE_LABELS: Record<Genre, LocalizedText> = {
  drama: {en: 'Drama', es: 'Drama'},
  comedy: {en: 'Comedy', es: 'Comedia'},
  musical: {en: 'Musical', es: 'Musical'},
  classic: {en: 'Classic', es: 'Clásico'},
  thriller: {en: 'Thriller', es: 'Suspenso'},
  family: {en: 'Family', es: 'Familiar'},
  dance: {en: 'Dance', es: 'Danza'},
  opera: {en: 'Opera', es: 'Ópera'},
  experimental: {en: 'Experimental', es: 'Experimental'},
  solo: {en: 'Solo show', es: 'Unipersonal'},
  standup: {en: 'Stand-up', es: 'Stand-up'},
  revue: {en: 'Revue', es: 'Revista'},
  circus: {en: 'Circus', es: 'Circo'},
  concert: {en: 'Concert', es: 'Concierto'},
};
