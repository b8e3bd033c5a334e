import type { ListRecord, TagRecord } from './records';

type DatedRecord = TagRecord | ListRecord;

/**
 * Returns a function that lists the records that are not deleted, newest first. It sorts only the
 * records that changed since its previous call, because it runs after every acknowledgement.
 */
export function createNewestFirstSorter<RecordT extends DatedRecord>(): (
  records: Record<string, RecordT>,
) => RecordT[] {
  let previousRecords: Record<string, RecordT> = {};
  let sortedRecords: RecordT[] = [];
  return records => {
    const unchangedRecords = sortedRecords.filter(record => record === records[record.base.id]);
    const changedRecords = Object.values(records)
      .filter(record => record !== previousRecords[record.base.id] && !record.isDeleted)
      .sort((first, second) => (isNewer(first, second) ? -1 : 1));
    previousRecords = records;
    sortedRecords = mergeSortedRecords(unchangedRecords, changedRecords);
    return sortedRecords;
  };
}

/** UTC timestamps compare as strings, to the second. */
function isNewer({ base: first }: DatedRecord, { base: second }: DatedRecord): boolean {
  return first.createdAt === second.createdAt
    ? first.id > second.id
    : first.createdAt > second.createdAt;
}

function mergeSortedRecords<RecordT extends DatedRecord>(
  left: RecordT[],
  right: RecordT[],
): RecordT[] {
  const mergedRecords: RecordT[] = [];
  let rightIndex = 0;
  for (const leftRecord of left) {
    let rightRecord = right[rightIndex];
    while (rightRecord && isNewer(rightRecord, leftRecord)) {
      mergedRecords.push(rightRecord);
      rightIndex += 1;
      rightRecord = right[rightIndex];
    }
    mergedRecords.push(leftRecord);
  }
  return mergedRecords.concat(right.slice(rightIndex));
}
