import { CREATE_TABLES } from './001-createTables';

/** The script at index N migrates `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
