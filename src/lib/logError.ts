/** Writes `error` to the device log. */
export function logError(error: unknown): void {
  console.error(error);
}
