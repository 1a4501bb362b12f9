const MAX_STAMPS_PER_ROW = 6;

/** Splits the indexes of `stampCount` stamps into rows whose lengths differ by one at most. */
export function buildStampRows(stampCount: number, maxRowLength = MAX_STAMPS_PER_ROW): number[][] {
  const rowCount = Math.ceil(stampCount / maxRowLength);
  const rowLength = Math.ceil(stampCount / rowCount);
  const indexes = Array.from({ length: stampCount }, (_, index) => index);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    indexes.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}
