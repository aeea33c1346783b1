import type { FieldMap, FieldRole } from '@muster/domain/sources/fieldMap';
import { RowError } from '../faults';
import type { Item, Mapping } from '../item';
import type { Cell, Fields, SourceRecord } from '../source';
import { shorten } from '../text';
import { readTime } from './times';
import { toBoolean, toNumber } from './values';

const LABEL_LENGTH = 80;

function isMediaAddress(cell: Cell | undefined): cell is string {
  return typeof cell === 'string' && /^(https?|rtsps?):/i.test(cell) && URL.canParse(cell);
}

function holdsPassword(address: string): boolean {
  const { username, password } = new URL(address);
  return Boolean(username || password);
}

/** An address that holds a password is never passed on, as it would reach phones. */
function toMediaAddress(cell: Cell | undefined): string | null {
  return isMediaAddress(cell) && !holdsPassword(cell) ? cell : null;
}

export function hasLockedVideo(fields: Fields, { streamUrl, imageUrl }: FieldMap): boolean {
  const cells = [fields.get(streamUrl ?? ''), fields.get(imageUrl ?? '')];
  return cells.filter(isMediaAddress).some(holdsPassword);
}

type Details = Pick<Item, 'time' | 'expiresAt' | 'heading' | 'video' | 'measurement'>;

/** What a record holds for its kind of feed, besides its text and its place. */
export function readDetails(
  { fields, warning }: SourceRecord,
  { kind, fieldMap, isHazard }: Mapping,
): Details {
  const cell = (role: FieldRole): Cell | undefined => fields.get(fieldMap[role] ?? '');
  const label = (role: FieldRole): string => shorten(String(cell(role) ?? ''), LABEL_LENGTH);

  const details: Details = { time: readTime(cell('time'), fieldMap) };
  if (isHazard || warning) details.expiresAt = readTime(cell('expires'), fieldMap);

  const heading = toNumber(cell('heading'));
  if (heading !== undefined && heading >= 0 && heading <= 360) details.heading = heading;

  if (kind === 'camera' || kind === 'drone') {
    const streamUrl = toMediaAddress(cell('streamUrl'));
    const imageUrl = toMediaAddress(cell('imageUrl'));
    const live = toBoolean(cell('live')) ?? true;
    // A locked one still gets its tile, which says that it cannot be played.
    const hasVideo = streamUrl || imageUrl || hasLockedVideo(fields, fieldMap);
    if (hasVideo) details.video = { streamUrl, imageUrl, live };
  }

  if (kind === 'iot') {
    const value = toNumber(cell('value'));
    if (value === undefined) throw new RowError('unreadable_value', cell('value'));
    const readings = [{ value, at: details.time }];
    details.measurement = { metric: label('metric'), unit: label('unit'), readings };
  }
  return details;
}
