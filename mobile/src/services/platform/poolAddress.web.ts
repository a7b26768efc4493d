/** The server that serves the preview is its pool too. */
export const poolAddress = (): string | null => location.origin;
