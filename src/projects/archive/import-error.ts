/** A reason to refuse an import. Its message is a sentence for the user that names the cause. */
export class ImportError extends Error {}
