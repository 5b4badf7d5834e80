import { gunzipSync } from 'node:zlib';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export interface FoundDocument {
  /** Its collections, without the ids: `conversations/messages`. */
  kind: string;
  /** Its path and fields, in lower case. */
  text: string;
}

// Jobs keep their state as gzipped bytes, in which a name would otherwise go unseen.
function unpacked(_key: string, value: { type?: string; data: number[] } | null) {
  if (value?.type !== 'Buffer') return value;
  const bytes = Buffer.from(value.data);
  return (bytes[0] === 0x1f && bytes[1] === 0x8b ? gunzipSync(bytes) : bytes).toString();
}

/** Every document in every collection and subcollection, also under a parent that has been deleted. */
export async function everyDocument(parent: Firestore | DocumentReference): Promise<FoundDocument[]> {
  const refs = await Promise.all((await parent.listCollections()).map((collection) => collection.listDocuments()));
  const found = refs.flat().map(async (ref) => {
    const [snapshot, below] = await Promise.all([ref.get(), everyDocument(ref)]);
    if (!snapshot.exists) return below;
    const kind = ref.path
      .split('/')
      .filter((_, index) => index % 2 === 0)
      .join('/');
    return [{ kind, text: `${ref.path} ${JSON.stringify(snapshot.data(), unpacked)}`.toLowerCase() }, ...below];
  });
  return (await Promise.all(found)).flat();
}
