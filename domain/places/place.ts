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
