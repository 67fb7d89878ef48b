/** Stored data has a format that this version doesn't know, and must be left as it is. */
export class NewerVersionError extends Error {}
