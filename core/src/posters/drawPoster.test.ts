import {expect, test} from 'vitest';
import {choosePosterDesign, type PosterSeed} from './design';
import {drawPoster} from './drawPoster';
import {curtain} from './motifs/curtain';
import {fan} from './motifs/fan';
import {marquee} from './motifs/marquee';

const HAMLET: PosterSeed = {
  title: 'Hamlet',
  versionLabel: '2026 revival',
  genres: ['classic'],
};

function createSeeds(getValues: (index: number) => Partial<PosterSeed>) {
  return Array.from({length: 200}, (_, index) => ({
    ...HAMLET,
    ...getValues(index),
  }));
}

function collectMotifs(seeds: PosterSeed[]) {
  return new Set(seeds.map(seed => choosePosterDesign(seed).motif));
}

const revivals = createSeeds(index => ({
  versionLabel: `${1800 + index} revival`,
}));
const showsWithoutGenre = createSeeds(index => ({
  title: `Show ${index}`,
  genres: [],
}));

test('revivals of a title share a motif', () => {
  expect(collectMotifs(revivals).size).toBe(1);
});

test('revivals of a title use all twelve palettes', () => {
  const palettes = revivals.map(seed => choosePosterDesign(seed).palette);
  expect(new Set(palettes).size).toBe(12);
});

test('a musical gets the curtain, the marquee or the fan', () => {
  const musicals = createSeeds(index => ({
    title: `Show ${index}`,
    genres: ['musical', 'drama'],
  }));
  expect(collectMotifs(musicals)).toEqual(new Set([curtain, marquee, fan]));
});

test('a show without a genre draws from all nine motifs', () => {
  expect(collectMotifs(showsWithoutGenre).size).toBe(9);
});

test('case and accents do not change the design', () => {
  expect(choosePosterDesign({...HAMLET, title: 'ANTÍGONA'})).toEqual(
    choosePosterDesign({...HAMLET, title: 'antigona'}),
  );
});

test('the language changes only the genre line', () => {
  const english = drawPoster(HAMLET, 'en');
  expect(drawPoster(HAMLET, 'es')).toEqual({
    ...english,
    genreLine: {...english.genreLine, text: 'CLÁSICO'},
  });
});

test('a poster has at most 20 shapes and title lines', () => {
  const nodeCounts = showsWithoutGenre
    .map(seed => drawPoster(seed, 'en'))
    .map(({shapes, titleLines}) => shapes.length + titleLines.length);
  expect(Math.max(...nodeCounts)).toBeLessThanOrEqual(20);
});
