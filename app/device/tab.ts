/** Resolves when this copy of the app may open the database. A phone runs only one copy. */
export const claimTab: (onBusy: () => void) => Promise<void> = async () => {};
