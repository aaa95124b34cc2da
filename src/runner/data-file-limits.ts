/** What a project keeps of the files that its program writes or that are imported with it. */
export const MAX_DATA_FILE_COUNT = 20;
export const MAX_DATA_FILE_BYTES = 1024 * 1024;
