import type {Genre} from '../catalogue/genres';
import type {Card} from '../catalogue/production';
import {foldText} from '../text/foldText';
import {hashText} from '../text/hashText';
import type {Motif} from './motif';
import {arches} from './motifs/arches';
import {curtain} from './motifs/curtain';
import {fan} from './motifs/fan';
import {harlequin} from './motifs/harlequin';
import {marquee} from './motifs/marquee';
import {moon} from './motifs/moon';
import {spotlight} from './motifs/spotlight';
import {stairs} from './motifs/stairs';
import {stripes} from './motifs/stripes';
import {PALETTES, type Palette} from './palettes';

export type PosterSeed = Pick<Card, 'title' | 'versionLabel' | 'genres'>;

interface PosterDesign {
  motif: Motif;
  palette: Palette;
  isMirrored: boolean;
  variant: number;
}

const ALL_MOTIFS = [
  spotlight,
  curtain,
  marquee,
  arches,
  moon,
  stripes,
  stairs,
  fan,
  harlequin,
];

const MOTIFS_BY_GENRE: Partial<Record<Genre, Motif[]>> = {
  drama: [spotlight, arches, moon],
  comedy: [curtain, stripes, harlequin],
  musical: [curtain, marquee, fan],
  classic: [spotlight, arches, moon],
  thriller: [spotlight, moon, stairs],
  family: [marquee, moon, harlequin],
  dance: [spotlight, stripes, fan],
  opera: [curtain, arches, fan],
};

function pickByHash<Option>(options: Option[], key: string): Option {
  return options[hashText(key) % options.length] as Option;
}

/** Versions of one title share a motif, and usually differ in everything else. */
export function choosePosterDesign({
  title,
  versionLabel,
  genres: [genre],
}: PosterSeed): PosterDesign {
  const titleKey = `${foldText(title)}|${genre ?? ''}`;
  const versionKey = `${titleKey}|${foldText(versionLabel)}`;
  const motifs = (genre && MOTIFS_BY_GENRE[genre]) ?? ALL_MOTIFS;
  return {
    motif: pickByHash(motifs, titleKey),
    palette: pickByHash(Object.values(PALETTES), versionKey),
    isMirrored: pickByHash([false, true], `mirror|${versionKey}`),
    variant: hashText(`variant|${versionKey}`),
  };
}
