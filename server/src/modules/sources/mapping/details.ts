import type { FieldRole } from '@muster/domain/sources/fieldMap';
import { RowError } from '../faults';
import type { Item, Mapping } from '../item';
import type { Cell, SourceRecord } from '../source';
import { shorten } from '../text';
import { readTime } from './times';
import { toBoolean, toNumber } from './values';

const LABEL_LENGTH = 80;

/** An address that holds a password is never passed on, as it would reach phones. */
function toMediaAddress(cell: Cell | undefined): string | null {
  const text = String(cell);
  if (!/^(https?|rtsps?):/i.test(text) || !URL.canParse(text)) return null;
  const { username, password } = new URL(text);
  return username || password ? null : text;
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
    if (streamUrl || imageUrl) details.video = { streamUrl, imageUrl, live };
  }

  if (kind === 'iot') {
    const value = toNumber(cell('value'));
    if (value === undefined) throw new RowError('unreadable_value', cell('value'));
    const readings = [{ value, at: details.time }];
    details.measurement = { metric: label('metric'), unit: label('unit'), readings };
  }
  return details;
}
