export const WAVEFORM_BARS = 32;
export const LOUDEST_BAR = 9;

/** Quieter than this, in decibels below full scale, is drawn as silence. */
const SILENCE_DB = -50;

/** Squeezes a recording's levels, in decibels, into one digit for each bar. */
export function waveformOf(levels: readonly number[]): string {
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / WAVEFORM_BARS);
    const to = Math.ceil(((bar + 1) * levels.length) / WAVEFORM_BARS);
    const peak = Math.min(0, Math.max(SILENCE_DB, ...levels.slice(from, to).filter(Number.isFinite)));
    return Math.round((1 - peak / SILENCE_DB) * LOUDEST_BAR);
  }).join('');
}
