import { shallowEqual } from 'react-redux';
import { commitChanges } from '../store/commitChanges';
import { applyEdits, type OwnRecord } from '../store/records';
import type { AppThunk } from '../store/storeTypes';
import { changeQueued } from '../store/syncStatusSlice';
import type { UserData, UserDataChanges } from '../store/userData';
import { estimateServerTimeMs } from './serverClock';

/** Fields that change together, so that a merge never combines two devices' halves. */
const PAIRED_FIELDS: Record<string, string> = {
  lat: 'lng',
  lng: 'lat',
  category: 'subcategory',
  subcategory: 'category',
};

export class RecordNotFoundError extends Error {
  constructor(recordId: string) {
    super(`The record ${recordId} is absent or deleted`);
    this.name = 'RecordNotFoundError';
  }
}

export function requireRecord<RecordT extends OwnRecord>(
  records: Record<string, RecordT>,
  recordId: string,
): RecordT {
  const record = records[recordId];
  if (!record || record.isDeleted) {
    throw new RecordNotFoundError(recordId);
  }
  return record;
}

/** Commits a change that the user made, then signals that it can be sent. */
export function queueChanges(
  buildChanges: (userData: UserData) => UserDataChanges,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(commitChanges(buildChanges));
    dispatch(changeQueued());
  };
}

/** Returns the entries of `values` that differ from `previousValues`, with their paired fields. */
export function pickChangedFields<Values extends Record<string, unknown>>(
  previousValues: Values,
  values: Partial<Values>,
): Partial<Values> {
  const nextValues: Values = { ...previousValues, ...values };
  const changedNames = Object.keys(values)
    .filter(name => !shallowEqual(previousValues[name], nextValues[name]))
    .flatMap(name => [name, PAIRED_FIELDS[name] ?? name]);
  return Object.fromEntries(changedNames.map(name => [name, nextValues[name]])) as Partial<Values>;
}

/** Records an edit of those of `values` that differ from what the user sees. */
export function editFields<RecordT extends OwnRecord>(
  userData: UserData,
  record: RecordT,
  values: Partial<RecordT['base']>,
): RecordT {
  const changedValues = pickChangedFields<RecordT['base']>(applyEdits(record), values);
  return Object.keys(changedValues).length > 0
    ? appendEdit(userData, record, changedValues)
    : record;
}

/** Adds an edit that replaces any unsent value of the same fields, and makes `record` pending. */
export function appendEdit<RecordT extends OwnRecord>(
  userData: UserData,
  record: RecordT,
  values: Partial<RecordT['base']>,
): RecordT {
  const earlierEdits = record.edits.flatMap(edit => {
    const remainingEntries = Object.entries(edit.values).filter(([name]) => !(name in values));
    return remainingEntries.length > 0
      ? { ...edit, values: Object.fromEntries(remainingEntries) }
      : [];
  });
  const edit = { editedAtMs: getNextEditTimeMs(record, estimateServerTimeMs(userData)), values };
  return { ...record, edits: [...earlierEdits, edit], failure: null };
}

/**
 * `nowMs` can be behind the record's last edit time, and the server ignores an edit that is older
 * than the stored one.
 */
function getNextEditTimeMs({ base, edits }: OwnRecord, nowMs: number): number {
  const baseTimeMs = 'updatedAt' in base ? Date.parse(base.updatedAt) : 0;
  const lastEditTimeMs = edits.at(-1)?.editedAtMs ?? 0;
  return Math.max(nowMs, baseTimeMs + 1, lastEditTimeMs + 1);
}

/** Removes the edit that was sent. A field that was edited again since then is in a later edit. */
export function acknowledgeEdit<RecordT extends OwnRecord>(
  record: RecordT,
  editedAtMs: number,
): RecordT {
  return { ...record, edits: record.edits.filter(edit => edit.editedAtMs !== editedAtMs) };
}

export function markDeleted<RecordT extends OwnRecord>(record: RecordT): RecordT {
  return { ...record, isDeleted: true, edits: [], failure: null };
}
