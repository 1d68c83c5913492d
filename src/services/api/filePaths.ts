export function getPhotoPath(animalId: string, photoId: string, size: 'full' | 'thumbnail'): string {
  return `/animals/${animalId}/photos/${photoId}?size=${size}`;
}

export function getDocumentPath(documentId: string): string {
  return `/documents/${documentId}/file`;
}
