import {washes, type Wash} from '../../styles/theme';
import type {PosterSubject} from './Poster';

export function getPosterWash(_production: PosterSubject): Wash {
  return washes.violet;
}
