import {
  choosePosterDesign,
  type PosterSeed,
} from '@bambalina/core/posters/design';
import type {Wash} from '../../styles/theme';

export function getPosterWash(production: PosterSeed): Wash {
  return {color: choosePosterDesign(production).palette.mid, opacity: 0.4};
}
