/** A town's centre from the gazetteer; never a device's position. */
export interface Place {
  /** The town's GeoNames id. */
  townId: number;
  city: string;
  lat: number;
  lng: number;
}

export interface Town extends Place {
  region: string | null;
  country: string;
}

export const MAX_TOWN_QUERY_LENGTH = 100;

/** What tells a town from its namesakes: "Maine, United States". */
export function whereabouts({ city, region, country }: Town): string {
  return region && region !== city && region !== country ? `${region}, ${country}` : country;
}
