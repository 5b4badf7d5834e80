/** `npm run test:faults` runs these tests at full size, and `npm test` in short. */
export const FULL = Boolean(process.env.FULL_FAULTS);

if (FULL) jest.setTimeout(300_000);

export const numbers = (count: number) => Array.from({ length: count }, (_, index) => index);
