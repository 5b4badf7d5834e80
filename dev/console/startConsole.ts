export async function startConsole(): Promise<void> {}
