export interface Posted {
  id: string;
  createdAt: number;
}

/** By id within one moment, as Firestore orders them, so that memory and queries agree on where a page ends. */
export function newestFirst(a: Posted, b: Posted): number {
  return b.createdAt - a.createdAt || Number(b.id > a.id) - Number(b.id < a.id);
}
