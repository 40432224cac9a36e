export const DEEP_LINK_PREFIX = 'volvelle://';

export function buildMemoryLink(memoryId: string): string {
  return `${DEEP_LINK_PREFIX}memory/${encodeURIComponent(memoryId)}`;
}
