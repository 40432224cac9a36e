/** Returns the part of an archive name up to and including the last slash. */
export function getDirectoryName(name: string): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

export function getBaseName(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

export function removeExtension(name: string): string {
  return name.replace(/\.[^./]*$/, '');
}

export function isJsonFileName(name: string): boolean {
  return name.toLowerCase().endsWith('.json');
}
