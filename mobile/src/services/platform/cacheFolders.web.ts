// In a browser these files are blobs, which go with the page.

export async function removeLeftoverFiles() {}

export async function removeUnsavedPhotos() {}
