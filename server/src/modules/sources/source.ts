import type { RowFaultCode } from '@muster/domain/sources/faults';
import type { FieldMap } from '@muster/domain/sources/fieldMap';

export type Cell = string | number | boolean;

/** A record's values by field name. Blank ones are left out. */
export interface Fields {
  get: (name: string) => Cell | undefined;
  forEach: (visit: (cell: Cell, name: string) => void) => void;
}

export interface OfficialWarning {
  /** The ids of the earlier messages that this one updates. */
  replaces: string[];
  area: string;
  /** Its sender did not address it to the public, so it is not shared onwards. */
  isRestricted: boolean;
}

export interface SourceRecord {
  fields: Fields;
  /** GeoJSON geometry, not yet checked. */
  shape?: unknown;
  /** The row that a spreadsheet shows. */
  row?: number;
  fault?: RowFaultCode;
  warning?: OfficialWarning;
}

/** What every format is read into. */
export interface Source {
  records: SourceRecord[];
  /** A table's header, which also names the columns that are blank throughout. */
  columns?: string[];
  /** Its numbers show that the point is their decimal mark, so "1,060" is over a thousand. */
  hasDecimalPoints?: boolean;
  /** The coordinate system that the source itself names. */
  epsg?: number;
  /** The roles that the format defines. */
  roles?: FieldMap;
  recordPaths?: string[];
  /** The ids of warnings that later messages updated or cancelled. */
  superseded?: string[];
  /** How many messages make no record, as their warning is over. */
  endedCount?: number;
}

/** One answer from a feed. */
export interface Page {
  url: string;
  bytes: Uint8Array;
  /** The feed ignored the paging, and answered as it did for the page before. */
  isRepeat: boolean;
}

export interface PageSource extends Source {
  /** Further addresses that belong to this poll. */
  next?: string[];
  /** Where the next poll carries on, in a feed that only ever adds records. */
  cursor?: string;
}
