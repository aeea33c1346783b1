import { SourceError } from '../faults';
import type { PageSource } from '../source';
import { isActual, referencesOf, toWarningRecord } from './capMessage';
import { listOf, textOf, treeOf, type Tree } from './decode';
import { linkOf, readEntries } from './georss';
import { nextLinkIn } from './json';

function readMessages(messages: Tree[], now: number, next: string[] = []): PageSource {
  const actual = messages.filter(isActual);
  const records = actual.flatMap((message) => toWarningRecord(message, now) ?? []);
  return {
    records,
    endedCount: actual.length - records.length,
    roles: { id: 'id', title: 'event', notes: 'instruction', expires: 'expires' },
    superseded: actual
      .filter(({ msgType }) => /^(Update|Cancel)$/.test(textOf(msgType)))
      .flatMap(referencesOf),
    next,
  };
}

/** An index either embeds a message, repeats its main fields, or only links to it. */
function messageIn(entry: Tree): Tree | undefined {
  const embedded = entry.alert ?? treeOf(entry.content).alert;
  if (embedded) return treeOf(embedded);
  if (!entry.event || !entry.status) return undefined;
  const info = { ...entry, headline: entry.title, description: entry.summary, area: entry };
  return { ...entry, identifier: entry.identifier ?? entry.id ?? entry.guid, info };
}

export function readCapXml(document: Tree, now: number): PageSource {
  if (document.alert) return readMessages([treeOf(document.alert)], now);
  if (document.alerts !== undefined) {
    return readMessages(listOf(treeOf(document.alerts).alert).map(treeOf), now);
  }
  const { entries, next } = readEntries(document);
  const linked = entries.filter((entry) => !messageIn(entry)).map(linkOf);
  const messages = entries.map(messageIn).filter((message) => message !== undefined);
  return readMessages(messages, now, [...linked.filter(Boolean), ...next]);
}

/** api.weather.gov serves its CAP messages as GeoJSON. */
export function isCapGeoJson(json: unknown): boolean {
  const [feature] = listOf(treeOf(json).features);
  const { messageType, status, event } = treeOf(treeOf(feature).properties);
  return Boolean(messageType && status && event);
}

export function readCapGeoJson(json: unknown, now: number): PageSource {
  const { features } = treeOf(json);
  if (!Array.isArray(features)) throw new SourceError('wrong_format');
  const messages = features.map(treeOf).map(({ properties, geometry }) => {
    const alert = treeOf(properties);
    const references = listOf(alert.references).map(
      (each) => `,${textOf(treeOf(each).identifier)}`,
    );
    return {
      ...alert,
      identifier: alert.id,
      msgType: alert.messageType,
      references: references.join(' '),
      info: { ...alert, responseType: alert.response, area: { ...alert, geometry } },
    };
  });
  return readMessages(messages, now, features.length > 0 ? nextLinkIn(json) : []);
}
