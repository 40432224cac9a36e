/** ISO 3166-1 codes of the countries and territories whose population lives mostly south of the equator. */
const SOUTHERN_COUNTRY_CODES = new Set(
  (
    'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK ID KE KM LS MG MU MW MZ NA NC NF NR NU NZ PE PF PG PN PY ' +
    'RE RW SB SC SH SZ TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
  ).split(' '),
);

/** Returns the index of the northern month whose season `monthIndex` has in `countryCode`. */
export function getSeasonIndex(monthIndex: number, countryCode: string): number {
  return SOUTHERN_COUNTRY_CODES.has(countryCode) ? (monthIndex + 6) % 12 : monthIndex;
}
