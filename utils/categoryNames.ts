import { categorySchema } from './schemas';

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

export function normalizeCategoryName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns why `name` cannot be saved, or null. Names that differ only in case or spacing are duplicates. */
export function validateCategoryName(name: string, otherNames: readonly string[]): CategoryNameError | null {
  const normalizedName = normalizeCategoryName(name);
  if (normalizedName === '') return 'empty';
  if (!categorySchema.shape.name.safeParse(normalizedName).success) return 'tooLong';
  const isDuplicate = otherNames.some(
    (otherName) => normalizeCategoryName(otherName).toLowerCase() === normalizedName.toLowerCase(),
  );
  return isDuplicate ? 'duplicate' : null;
}
