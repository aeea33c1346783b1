import {
  faultSchema,
  type Fault,
  type FaultCode,
  type RowFaultCode,
} from '@muster/domain/sources/faults';
import { z } from 'zod';
import { shorten, storable } from './text';

const DETAIL_LENGTH = 200;

function toDetail(detail: unknown): string | undefined {
  return detail === undefined ? undefined : shorten(storable(String(detail)), DETAIL_LENGTH);
}

/** The whole file or poll cannot be used. */
export class SourceError extends Error {
  readonly fault: Fault;

  constructor(code: FaultCode, detail?: unknown) {
    super(code);
    this.fault = { code, detail: toDetail(detail) };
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

const carrierSchema = z.object({ fault: faultSchema });

/** Goes by shape, since an error from the reader's process has lost its class. */
export function faultIn(error: unknown): Fault | undefined {
  return carrierSchema.safeParse(error).data?.fault;
}

/** Whatever a library throws while it reads means that the source is at fault. */
export function orFault<Result>(code: FaultCode, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof SourceError ? error : new SourceError(code);
  }
}
