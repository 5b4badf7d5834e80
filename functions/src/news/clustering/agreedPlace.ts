import { distanceKm, type Point } from '@/domain/places/geo';

/** Reports this near to each other can be of one event. */
const SAME_PLACE_KM = 100;
/** The first reports settle where an event is. */
const VOTERS = 25;

export function isSamePlace(a: Point, b: Point): boolean {
  return distanceKm(a, b) <= SAME_PLACE_KM;
}

/** The place that most articles agree on. Local papers far apart that all run one national story agree on none. */
export function agreedPlace<Place extends Point>(
  articles: readonly { place: Place | null; pinpointed: boolean }[],
): Place | null {
  const pinpointed = articles.filter((article) => article.pinpointed);
  const places = (pinpointed.length > 0 ? pinpointed : articles)
    .flatMap(({ place }) => (place ? [place] : []))
    .slice(0, VOTERS);
  return places.find((place) => places.filter((other) => isSamePlace(place, other)).length > places.length / 2) ?? null;
}
