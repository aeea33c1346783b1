import type { AlertText } from '@muster/domain/alerts/alert';
import type { PushData } from '@muster/domain/alerts/push';
import { languageSchema, type Language, type Translated } from '@muster/domain/language';
import type { Audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Database, Transaction } from '../../database/transaction';
import { inChunks } from '../../inChunks';
import { enqueue, type Job } from '../../jobs';
import { findRecipients } from '../accounts/recipients';
import { findAlerts } from '../alerts/queries';
import type { PushSender } from './sender';

export interface Push extends Partial<PushData> {
  to: Audience[];
  /** Such as the one who caused it, or those who muted it. */
  exceptUserIds?: string[];
  text: Translated<AlertText>;
  link: string;
  /** The alerts that it tells of. It is dropped for anyone from whom they are withdrawn. */
  alertIds?: string[];
}

interface Batch extends AlertText {
  to: Audience[];
  alertIds?: string[];
  userIds: string[];
  data: PushData;
}

export const addressPushJob: Job<Push> = { name: 'address_push' };
export const deliverPushJob: Job<Batch> = { name: 'deliver_push' };

const USERS_PER_BATCH = 100;
// With the queue's backoff, the last try comes about half an hour after the first.
const ATTEMPTS = 8;
// Keeps a payload under the 4 KB that APNs and FCM allow, in any script.
const TEXT_LENGTH = 300;
// A push to a whole city uses only these queues, which leaves workers free for a hazard warning.
const CROWD_QUEUES = 4;

function shorten(text: string): string {
  const characters = [...text];
  return characters.length > TEXT_LENGTH ? `${characters.slice(0, TEXT_LENGTH).join('')}…` : text;
}

/** Notifies phones once the transaction commits. It costs the caller one row, whoever it is for. */
export async function sendPush(tx: Transaction, push: Push): Promise<void> {
  if (push.to.length > 0) await enqueue(tx, addressPushJob, push);
}

export async function addressPush(tx: Transaction, push: Push): Promise<void> {
  const {
    to,
    alertIds,
    exceptUserIds,
    text,
    tag = randomUUID(),
    urgent = false,
    ...subject
  } = push;
  const excepted = new Set(exceptUserIds);
  const recipients = (await findRecipients(tx, to)).filter(({ id }) => !excepted.has(id));

  function batchesIn(language: Language): Batch[] {
    const readerIds = recipients.filter((user) => user.language === language).map(({ id }) => id);
    return inChunks(readerIds, USERS_PER_BATCH).map((userIds) => ({
      to,
      alertIds,
      userIds,
      title: shorten(text[language].title),
      body: shorten(text[language].body),
      data: { ...subject, tag, urgent },
    }));
  }

  const batches = languageSchema.options.flatMap(batchesIn);
  for (const [index, batch] of batches.entries()) {
    const queue = batches.length > CROWD_QUEUES ? `crowd push ${index % CROWD_QUEUES}` : undefined;
    await enqueue(tx, deliverPushJob, batch, { attempts: ATTEMPTS, queue });
  }
}

/** Someone may have lost access while the push waited for the gateway. */
async function stillEntitled(db: Database, { to, alertIds, userIds }: Batch): Promise<string[]> {
  const alerts = alertIds && (await findAlerts(db, alertIds));
  const audiences = alerts?.flatMap((alert) => alert.audiences) ?? to;
  return (await findRecipients(db, audiences, userIds)).map(({ id }) => id);
}

export async function deliverPush(db: Database, sender: PushSender, batch: Batch): Promise<void> {
  const { title, body, data } = batch;
  const [first, ...others] = await stillEntitled(db, batch);
  if (!first) return;
  if (others.length === 0) return sender.send(first, title, body, data);

  // Those who were missed are retried alone, so that nobody else hears it twice.
  const missed = await sender.sendToMany([first, ...others], title, body, data);
  await db.transaction(async (tx) => {
    for (const id of missed) {
      await enqueue(tx, deliverPushJob, { ...batch, userIds: [id] }, { attempts: ATTEMPTS });
    }
  });
}
