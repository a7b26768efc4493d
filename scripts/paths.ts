import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** DIST_DIR lets a second build stand beside the usual one. */
export const DIST = path.resolve(ROOT, process.env.DIST_DIR ?? 'dist');
