import { unreadable } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';

import type { Blank, ByteSource } from './bytes';
import { blankBox, bodyOf, type Box, boxesIn, findBox, fourLetters } from './mp4Boxes';
import { blankSamples } from './mp4Samples';

// Makers put a position in many places (©xyz and loci in udta, Apple's keys in meta, XMP in uuid, boxes of their own),
// so these name what playback needs, and all else goes.
const NEEDED_IN_FILE = ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix'];
const NEEDED_IN_MOVIE = ['mvhd', 'trak', 'mvex', 'iods'];
const NEEDED_IN_TRACK = ['tkhd', 'mdia', 'edts', 'tref', 'trgr', 'tapt'];
const NEEDED_TRACKS = ['vide', 'soun', 'auxv', 'tmcd'];

export const dataTrackRefusal = (): Refusal =>
  new Refusal(
    'invalid-argument',
    'That video has a data track that could show where it was filmed. Save it as an ordinary MP4 and try again.',
  );

function blankAllBut(needed: string[], boxes: Box[]): Blank[] {
  return boxes.filter(({ type }) => !needed.includes(type)).map(blankBox);
}

async function scrubTrack(source: ByteSource, track: Box, fragmented: boolean): Promise<Blank[]> {
  const handler = fourLetters(await bodyOf(source, await findBox(source, track, 'mdia', 'hdlr')), 8);
  if (NEEDED_TRACKS.includes(handler)) return blankAllBut(NEEDED_IN_TRACK, await boxesIn(source, track));
  // Action cameras and drones log their route as a data or subtitle track. In fragments, no one table lists its samples.
  if (fragmented) throw dataTrackRefusal();
  return [blankBox(track), ...(await blankSamples(source, track))];
}

/** For MP4 and QuickTime, which share their structure. */
export async function scrubMp4(source: ByteSource): Promise<Blank[]> {
  const inFile = await boxesIn(source, { bodyStart: 0, end: source.size });
  const [movie, ...staleMovies] = inFile.filter(({ type }) => type === 'moov');
  if (!movie || !inFile.some(({ type }) => type === 'mdat')) throw unreadable('video');

  const inMovie = await boxesIn(source, movie);
  const tracks = inMovie.filter(({ type }) => type === 'trak');
  if (tracks.length === 0) throw unreadable('video');

  const fragmented = inMovie.some(({ type }) => type === 'mvex');
  const blanks = [
    blankAllBut(NEEDED_IN_FILE, inFile),
    staleMovies.map(blankBox),
    blankAllBut(NEEDED_IN_MOVIE, inMovie),
  ];
  for (const track of tracks) blanks.push(await scrubTrack(source, track, fragmented));
  return blanks.flat();
}
