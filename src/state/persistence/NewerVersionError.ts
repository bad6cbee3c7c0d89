/** The data is intact as far as this release can tell, but a later release wrote it. */
export class NewerVersionError extends RangeError {}
