import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { openBytes } from '@/lib/device/mediaFiles';

import type { Picture } from './prepared';

const JPEG_QUALITY = 0.82;

type Size = Pick<Picture, 'width' | 'height'>;

/** Draws the pixels into a new JPEG, however small they are: that turns them upright, and leaves every tag behind. */
export async function redraw(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  maxSide: number,
): Promise<{ picture: Picture; original: Size }> {
  const context = ImageManipulator.manipulate(source);
  // A picker's width and height can be from before the rotation, so they are taken from the decoded image.
  let image = await context.renderAsync();
  try {
    const original = { width: image.width, height: image.height };
    const scale = maxSide / Math.max(original.width, original.height);
    if (scale < 1) {
      const shrink = (side: number): number => Math.max(1, Math.round(side * scale));
      const fullSize = image;
      image = await context.resize({ width: shrink(original.width), height: shrink(original.height) }).renderAsync();
      fullSize.release();
    }
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { picture: { uri, width, height, mimeType: 'image/jpeg', bytes: (await openBytes(uri)).size }, original };
  } finally {
    image.release();
    context.release();
  }
}
