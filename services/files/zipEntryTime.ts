/**
 * The modification time of every zip entry that fflate writes. Its default is the device time, for
 * which it throws outside the years 1980 to 2099.
 */
export const ZIP_ENTRY_TIME = '2026-01-01T12:00:00Z';
