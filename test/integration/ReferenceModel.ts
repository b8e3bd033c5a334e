import { isDeepStrictEqual } from 'node:util';
import type { SimulatedDevice } from './SimulatedDevice';

interface Write {
  /** Null for the initial value. */
  device: SimulatedDevice | null;
  value: unknown;
  isSuperseded: boolean;
}

/**
 * A multi-value register. A write supersedes the writes that causally precede it, and any of the
 * remaining, concurrent writes may win. It uses no timestamp, so it is independent of the clocks.
 */
class Register {
  private readonly writes: Write[];

  constructor(initialValue: unknown) {
    this.writes = [{ device: null, value: initialValue, isSuperseded: false }];
  }

  /** Records that `device` replaced `displayedValue` with `value`. */
  recordWrite(device: SimulatedDevice, value: unknown, displayedValue?: unknown) {
    const displayedWrites = this.writes.filter(write =>
      isDeepStrictEqual(write.value, displayedValue),
    );
    for (const write of this.writes) {
      // A repeated value does not identify its write. A capped write gets a later time on a retry.
      const isObserved =
        displayedWrites.length === 1 &&
        displayedWrites[0] === write &&
        !write.device?.hasClockJumpedForward;
      write.isSuperseded ||= write.device === null || write.device === device || isObserved;
    }
    this.writes.push({ device, value, isSuperseded: false });
  }

  listAllowedValues() {
    return this.writes.filter(write => !write.isSuperseded).map(write => write.value);
  }

  countWrites() {
    return this.writes.length - 1;
  }
}

export class ModelRecord {
  readonly fields: Record<string, Register>;
  isDeleted = false;

  constructor(values: object) {
    this.fields = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, new Register(value)]),
    );
  }

  /** Records a write of each of `values` that differs from `displayedValues`. */
  recordEdit(device: SimulatedDevice, values: object, displayedValues: object) {
    for (const [name, value] of Object.entries(values)) {
      if (!isDeepStrictEqual(value, displayedValues[name])) {
        this.fields[name].recordWrite(device, value, displayedValues[name]);
      }
    }
  }
}

export class ModelTag extends ModelRecord {
  readonly photoIds = new Set<string>();
}

export class ModelList extends ModelRecord {
  readonly order = new Register([]);
  private readonly membershipByTagId = new Map<string, Register>();

  getMembership(tagId: string) {
    const membership = this.membershipByTagId.get(tagId) ?? new Register(false);
    this.membershipByTagId.set(tagId, membership);
    return membership;
  }
}

/** What the user did. It shares no code with the app or the server. */
export class ReferenceModel {
  readonly tags = new Map<string, ModelTag>();
  readonly lists = new Map<string, ModelList>();
}
