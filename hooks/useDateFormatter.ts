import { weakMapMemoize } from '@reduxjs/toolkit';

import { createDateFormatter, type DateFormatter } from '@/utils/dateFormatter';

import { useServices } from './useServices';

const getDateFormatter = weakMapMemoize(createDateFormatter);

export function useDateFormatter(): DateFormatter {
  const { locale } = useServices();
  return getDateFormatter(locale.language, locale.regionCode);
}
