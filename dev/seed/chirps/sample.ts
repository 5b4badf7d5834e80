import type { Topic } from '@/domain/topics';

export const BRISTOL_ID = 2654675;
export const BATH_ID = 2656173;

/** An invented Chirp by one of the sample people, with what became of it. */
export interface SampleChirp {
  by: string;
  minutesAgo: number;
  text: string;
  topics?: Topic[];
  /** Makes it a community report. */
  townId?: number;
  /** Words from the headline of the sample article that it links to. */
  about?: string;
  likes?: number;
  repostedBy?: string[];
  replies?: SampleChirp[];
}
