export const SEARCH_TABS = ['chirps', 'people', 'news', 'hashtags'] as const;

export type SearchTab = (typeof SEARCH_TABS)[number];

export const MAX_QUERY_LENGTH = 200;

/** Each term is one filter, and Firestore allows 100 filters and orders in a query. */
export const MAX_QUERY_TERMS = 60;

export const QUERY_TOO_LONG = 'That search is too long. Try a few words from it.';
