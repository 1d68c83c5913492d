/** The types that the server stores. It detects the type from the bytes. */
export const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/webp': ['.webp'],
} as const;

export type StoredMimeType = keyof typeof EXTENSIONS_BY_MIME_TYPE;

export function isStoredMimeType(mimeType: string): mimeType is StoredMimeType {
  return Object.hasOwn(EXTENSIONS_BY_MIME_TYPE, mimeType);
}

/** Appends the extension of `mimeType` when a rename removed it, because other apps choose a viewer by it. */
export function getDownloadName({ fileName, mimeType }: { fileName: string; mimeType: string }): string {
  const extensions: readonly string[] = isStoredMimeType(mimeType) ? EXTENSIONS_BY_MIME_TYPE[mimeType] : [];
  const hasExtension = extensions.some((extension) => fileName.toLowerCase().endsWith(extension));
  return hasExtension ? fileName : fileName + (extensions[0] ?? '');
}
