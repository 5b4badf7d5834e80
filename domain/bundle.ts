import type { Chirp } from './chirps/chirp';
import type { NewsCluster } from './news/news';
import type { User } from './people/user';
import type { Reel } from './reels/reel';

/** Everything needed to draw some items. Lists hold ids; the app stores each of these once, by id. */
export interface Bundle {
  users?: User[];
  chirps?: Chirp[];
  clusters?: NewsCluster[];
  reels?: Reel[];
  /** Whether each of the viewer's marks exists, by document path. */
  marks?: Record<string, boolean>;
}
