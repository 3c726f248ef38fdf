/** A phone's files need nothing before the database opens. */
export async function prepareStorage(): Promise<void> {}
