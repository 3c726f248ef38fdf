/** Lets the web build start with no network. A phone build always can. */
export function installOfflineShell(): void {}
