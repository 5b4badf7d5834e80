// A circle is one document, which may not pass 1 MiB. At 29 bytes an id, these caps together come to 870 kB.

export const MAX_FOLLOWING = 5000;

/** The most people in a circle's `blocked`, whoever made the block. */
export const MAX_BLOCKED = 25_000;

/** Other people's blocks fill a circle only this far, so that being widely blocked never stops a person from blocking. */
export const MAX_BLOCKED_BY_OTHERS = 20_000;
