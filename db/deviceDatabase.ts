import type { DatabaseFile } from './localStore';
import { sqliteFile } from './sqliteFile';

/** A phone runs one copy of the app, which has the file to itself. */
export const deviceDatabase = (): DatabaseFile => sqliteFile();
