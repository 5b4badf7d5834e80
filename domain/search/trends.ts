import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';

export const TRENDS_PATH = 'trends/current';
export const TRENDS_EVERY_MINUTES = 5;
export const TREND_WINDOW_MS = DAY_MS;

const RECENT_MS = 6 * HOUR_MS;
const RECENT_WEIGHT = 2;
const MAX_TRENDS = 20;
const PERIOD_MS = 3 * HOUR_MS;
const PERIODS = TREND_WINDOW_MS / PERIOD_MS;

export interface Trend<Tag extends string = string> {
  tag: Tag;
  count24h: number;
  score: number;
  /** Chirps in each three hours of the last day, oldest first. */
  activity: number[];
}

/** The document at `TRENDS_PATH`. */
export interface Trends {
  hashtags: Trend[];
  topics: Trend<Topic>[];
  updatedAt: number;
}

/** That `count` Chirps posted at `at` carry a tag. */
export interface TagUse {
  tag: string;
  at: number;
  count: number;
}

const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

function toTrend(tag: string, activity: number[]): Trend {
  const count24h = sum(activity);
  const recent = sum(activity.slice(-RECENT_MS / PERIOD_MS));
  return { tag, count24h, score: recent * RECENT_WEIGHT + count24h, activity };
}

/** The top tags by their count in the last 6 hours × 2 + their count in the last 24. */
export function rankTrends(uses: Iterable<TagUse>, now: number): Trend[] {
  const activities = new Map<string, number[]>();
  for (const { tag, at, count } of uses) {
    const period = PERIODS - 1 - Math.floor(Math.max(0, now - at) / PERIOD_MS);
    if (period < 0 || count === 0) continue;
    const activity = activities.get(tag) ?? Array<number>(PERIODS).fill(0);
    activity[period] = (activity[period] ?? 0) + count;
    activities.set(tag, activity);
  }
  return [...activities]
    .map(([tag, activity]) => toTrend(tag, activity))
    .sort((a, b) => b.score - a.score || (a.tag < b.tag ? -1 : 1))
    .slice(0, MAX_TRENDS);
}
