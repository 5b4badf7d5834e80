/** A phone has no wheel, and no margins beside its column. */
export const marginWheelProps: object | null = null;
