import { z } from 'zod';

import { topicSchema } from '@/domain/schemas';

import { OUTLET_IDS } from './outlets';
import { SCENE_NAMES } from './pictures/drawPicture';

const detailsSchema = z.object({
  summary: z.string().optional(),
  topic: topicSchema.optional(),
  scene: z.enum(SCENE_NAMES).optional(),
  /** A name in the gazetteer. `point` goes before it. */
  town: z.string().min(1).optional(),
  point: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }).optional(),
});

export const storyOrderSchema = detailsSchema.extend({
  /** One for each outlet, first to publish first. It takes five that share some words to make breaking news. */
  headlines: z.array(z.string().min(1)).min(1).max(OUTLET_IDS.length).optional(),
});

export const articleOrderSchema = detailsSchema.extend({
  title: z.string().min(1),
  outlet: z.enum(OUTLET_IDS).optional(),
  minutesAgo: z.number().min(0).max(1e6).optional(),
  /** The link of an earlier article, to edit it. */
  url: z.url().optional(),
});

export const outageOrderSchema = z.object({ down: z.boolean() });

export type StoryOrder = z.infer<typeof storyOrderSchema>;
export type ArticleOrder = z.infer<typeof articleOrderSchema>;

export interface PublishedArticle {
  /** Its id in `newsItems`. */
  id: string;
  title: string;
  url: string;
  domain: string;
}
