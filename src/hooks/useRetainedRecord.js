import { useState } from 'react';

/** Returns record, or its last value once it is deleted, as its screen is still animating out. */
export function useRetainedRecord(record) {
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? lastRecord;
}
