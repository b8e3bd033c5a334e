/** Reports the failure of a background operation that loses no user data. */
export function logBackgroundError(error: unknown): void {
  console.warn('A background operation failed:', error);
}
