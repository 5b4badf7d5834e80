import type { Documents } from './documents';
import { listenOnceLoaded } from './keepListening';

/** The first screen draws from saved items and one function call, so the large Firestore SDK loads on first use. */
export function lazyDocuments(load: () => Promise<Documents>): Documents {
  let loading: Promise<Documents> | undefined;

  function loaded(): Promise<Documents> {
    loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  return {
    get: async (path) => (await loaded()).get(path),
    list: async (query) => (await loaded()).list(query),
    watch: (path, onDoc, onError) =>
      listenOnceLoaded(loaded, (documents) => documents.watch(path, onDoc, onError), onError),
    watchList: (query, onDocs, onError) =>
      listenOnceLoaded(loaded, (documents) => documents.watchList(query, onDocs, onError), onError),
    createOnce: async (path, fields) => (await loaded()).createOnce(path, fields),
    merge: async (path, fields) => (await loaded()).merge(path, fields),
    revise: async (path, change) => (await loaded()).revise(path, change),
    update: async (fieldsByPath) => (await loaded()).update(fieldsByPath),
    remove: async (path) => (await loaded()).remove(path),
    reconnect: async () => (await loading?.catch(() => undefined))?.reconnect(),
  };
}
