/** Calls `onStep` once for each turn of a mouse wheel or swipe on a trackpad. Phones have neither. */
export function useWheelSteps(_onStep: (direction: 1 | -1) => void, _enabled: boolean): void {}
