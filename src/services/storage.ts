/** Holds the session token in the platform's secure store. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A durable string store. A value must stay under 2 MB. */
export interface KeyValueStorage {
  listKeys(): Promise<string[]>;
  /** Returns null for each key that has no value. */
  readValues(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  writeValues(entries: Record<string, string>): Promise<void>;
  /** Deletes in the order of `keys`. An interruption can leave the later ones. */
  deleteValues(keys: string[]): Promise<void>;
}
