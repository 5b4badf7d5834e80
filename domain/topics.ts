export const TOPICS = [
  'politics',
  'technology',
  'sports',
  'entertainment',
  'business',
  'science',
  'weather',
  'emergencies',
  'community',
] as const;

export type Topic = (typeof TOPICS)[number];

export const MIN_INTERESTS = 3;

export function topicLabel(topic: Topic): string {
  return topic.charAt(0).toUpperCase() + topic.slice(1);
}
