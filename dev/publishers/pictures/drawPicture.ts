import { createHash } from 'node:crypto';

import sharp from 'sharp';

import * as abstractScenes from './abstractScenes';
import * as natureScenes from './natureScenes';
import { type Between, HEIGHT, WIDTH } from './shapes';
import * as townScenes from './townScenes';

const SCENES = { ...abstractScenes, ...natureScenes, ...townScenes };

export type Scene = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as Scene[];

/** The scene as a JPEG, which is what publishers send. Each `seed` gives its own arrangement. */
export function drawPicture(scene: Scene, seed: string): Promise<Buffer> {
  let drawn = 0;
  const between: Between = (min, max) => {
    const share = createHash('sha1').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
    return Math.floor((min + share * (max - min)) * 100) / 100;
  };
  const size = `width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${SCENES[scene](between)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
