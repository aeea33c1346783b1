import {
  faultSchema,
  type Fault,
  type FaultCode,
  type RowFaultCode,
} from '@muster/domain/sources/faults';
import { shorten, storable } from './text';

const DETAIL_LENGTH = 200;

function toDetail(detail: unknown): string | undefined {
  return detail === undefined ? undefined : shorten(storable(String(detail)), DETAIL_LENGTH);
}

/** The whole file or poll cannot be used. */
export class SourceError extends Error {
  readonly detail?: string;

  constructor(
    readonly code: FaultCode,
    detail?: unknown,
  ) {
    super(code);
    this.detail = toDetail(detail);
  }

  get fault(): Fault {
    return { code: this.code, detail: this.detail };
  }
}

/** One record cannot be used. */
export class RowError extends Error {
  readonly detail?: string;

  constructor(
    readonly code: RowFaultCode,
    detail?: unknown,
  ) {
    super(code);
    this.detail = toDetail(detail);
  }
}

/** Goes by shape, since an error from the reader's process has lost its class. */
export function faultIn(error: unknown): Fault | undefined {
  return faultSchema.safeParse(error).data;
}

/** Whatever a library throws while it reads means that the source is at fault. */
export function orFault<Result>(code: FaultCode, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof SourceError ? error : new SourceError(code);
  }
}

/** HTTP's own codes, and ArcGIS's for a token that is invalid or missing. */
export function deniesAccess(status: number): boolean {
  return [401, 403, 498, 499].includes(status);
}
