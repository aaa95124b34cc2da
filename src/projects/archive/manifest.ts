import { z } from "zod";
import { projectDetailsSchema } from "@/projects/project";

export const MANIFEST_FILE_NAME = "pynook-archive.json";
export const MANIFEST_VERSION = 1;

/** The expanded size of a zip without a manifest. The largest valid project is 24 MB. */
export const MAX_PLAIN_ZIP_MB = 32;
/** The expanded size of a zip with a manifest, which is held in memory while it is read. */
export const MAX_BACKUP_MB = 256;
export const BYTES_PER_MB = 1024 * 1024;

/** What a project's files alone do not say. The files in `directory` decide what it contains. */
const manifestProjectSchema = z.object({
  directory: z.string(),
  details: projectDetailsSchema,
  entryFileName: z.string(),
  files: z.array(z.object({ fileName: z.string(), cursorLine: z.int().min(1).catch(1) })),
  dataFileNames: z.array(z.string()),
});

export const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  projects: z.array(manifestProjectSchema),
  /** Present in a backup. The backup feature validates it. */
  progress: z.unknown().optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestProject = z.infer<typeof manifestProjectSchema>;
