import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../../database/transaction';
import { raiseAlerts, type NewAlert } from '../../alerts/service';
import { placeOf, staffTitleOf, type Notice } from '../../sources/item';
import { findKnownRecords, insertSourceRows } from '../../sources/queries';
import type { Saved } from '../../sources/save';
import type { OfficialWarning } from '../../sources/source';
import { digest, shorten } from '../../sources/text';
import type { StoredConnector } from '../queries';
import { dispatchersOf } from '../views';
import { gunshotAlert, officialWarningAlert } from '../wording';

// A warning can list dozens of counties, and a push holds 4 KB.
const AREA_LENGTH = 500;

function warningAlert(
  connector: StoredConnector,
  title: string,
  warning: OfficialWarning,
): NewAlert {
  return {
    kind: 'connector',
    to: warning.isRestricted
      ? [audience.dispatchers(connector.departmentId)]
      : dispatchersOf(connector),
    text: officialWarningAlert(title, shorten(warning.area, AREA_LENGTH)),
  };
}

/** Dispatch hears of each new gunshot and official warning, however far from it they sit. */
export async function alertDispatch(
  tx: Transaction,
  connector: StoredConnector,
  saved: Saved[],
): Promise<void> {
  const newHazards = saved.filter(({ outcome, after }) => outcome === 'created' && after?.isHazard);
  const alerts = newHazards.flatMap(({ item, objectId }): NewAlert[] => {
    const about = { refId: objectId, link: `/objects/${objectId}`, place: placeOf(item) };
    const title = staffTitleOf(item);
    if (item.warning) return [{ ...warningAlert(connector, title, item.warning), ...about }];
    if (connector.kind !== 'gunshot') return [];
    const text = gunshotAlert(title, connector.name);
    return [{ kind: 'connector', to: dispatchersOf(connector), text, urgent: true, ...about }];
  });
  await raiseAlerts(tx, alerts);
}

export function noticeKeyOf(messageId: string): string {
  return `notice ${messageId}`;
}

/** Alerts once for each warning that has no shape, and again if an update changes its area. */
export async function announceNotices(
  tx: Transaction,
  connector: StoredConnector,
  notices: Notice[],
): Promise<void> {
  if (notices.length === 0) return;
  const keysOf = ({ key, replaces }: Notice): string[] => [key, ...replaces].map(noticeKeyOf);
  const contentOf = ({ title, area }: Notice): string => digest([title, area]);
  const known = await findKnownRecords(tx, connector.id, notices.flatMap(keysOf));
  const told = new Map(known.map(({ key, content }) => [key, content]));

  const distinct = new Map(notices.map((notice) => [noticeKeyOf(notice.key), notice]));
  const unseen = [...distinct].filter(([key]) => !told.has(key));
  const rows = unseen.map(([key, notice]) => ({
    key,
    objectId: null,
    content: contentOf(notice),
    stamp: '',
    firstSeenAt: tx.now.toISOString(),
    keepUntil: null,
  }));
  await insertSourceRows(tx, connector.id, rows);

  const news = unseen
    .map(([, notice]) => notice)
    .filter((notice) => keysOf(notice).every((key) => told.get(key) !== contentOf(notice)));
  await raiseAlerts(
    tx,
    news.map((notice) => warningAlert(connector, notice.title, notice)),
  );
}
