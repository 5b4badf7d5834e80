export interface QuickStorage {
  read(): unknown;
  /** Null removes it. */
  write(value: unknown): void;
}

/** One small value that can be read before the first draw. A phone's database opens fast enough to need none. */
export const quickStorage: QuickStorage | null = null;
