const PARENT_CHECK_MS = 200;

/** Resolves when the process is told to stop. */
export function stopRequest(): Promise<void> {
  return new Promise((resolve) => {
    process.once("SIGTERM", resolve).once("SIGINT", resolve);
    // npm and npx signal only the shell between them and us, and dash dies without passing it on.
    if (process.env.npm_lifecycle_event) whenOrphaned(resolve);
  });
}

function whenOrphaned(act: () => void): void {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && act(), PARENT_CHECK_MS).unref();
}
