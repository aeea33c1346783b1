import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import type { LocalFile } from '@/device/files/types';
import { freshnessStore } from '@/store/connection';
import type { OutboxEntry } from '@/store/outbox/entry';
import type { StoreDefinition } from '@/store/stores';
import { bearer } from './api';
import { CallFailure } from './failure';
import { oncePerApp, type Services } from './services';

/** The record that a file belongs to. The file leaves the phone when that record does. */
export interface FileOwner {
  kind: RecordKind<SyncedRecord>;
  id: string;
  /** Its entry in one of the record's lists. The file also leaves when that entry does. */
  listedAs?: { field: string; id: string };
}

export interface ServerFile extends Pick<LocalFile, 'name' | 'type'> {
  path: string;
}

const downloadsStore: StoreDefinition<{ ownerByPath: Record<string, FileOwner> }> = {
  name: 'downloads',
  keep: 'user',
  initial: { ownerByPath: {} },
};

const DOWNLOADS = 'downloads';
const LONGEST_NAME = 120;

// A name that someone else chose must not be able to point outside its folder.
function safeName(name: string): string {
  return name
    .replace(/[^\w.-]+/g, '-')
    .slice(-LONGEST_NAME)
    .replace(/^\.+|^$/, 'file');
}

const folderFor = (path: string): string => `${DOWNLOADS}/${safeName(path)}`;

function uploadsIn(entries: OutboxEntry[]): LocalFile[] {
  return entries.flatMap(({ request }) => (request.via === 'upload' ? [request.file] : []));
}

/** The files on this phone: those that wait to be sent, and those fetched from the server. */
class KeptFiles {
  private readonly fetching = new Map<string, Promise<LocalFile>>();

  constructor(private readonly services: Services) {
    const { account, copy, outbox, stores } = services;
    account.beforeWipe(({ keepsOutbox }) => this.wipe(keepsOutbox));
    outbox.store.subscribe((now, before) => this.discardFinished(now.entries, before.entries));
    stores.get(freshnessStore).subscribe(() => this.removeOrphans());
    copy.progress.subscribe(() => this.removeOrphans());
  }

  /** Saves a picked file from being purged. It is deleted when its upload leaves the outbox. */
  keep(file: LocalFile): Promise<LocalFile> {
    const { files, randomId } = this.services.device;
    return files.keep(file, `${this.unsentFolder}/${randomId()}/${safeName(file.name)}`);
  }

  /** Deletes a kept file that will not be sent after all. */
  discard({ place }: LocalFile): void {
    if (place) this.remove(place.slice(0, place.lastIndexOf('/')));
  }

  /** Downloads a file that never changes, once. From then on it is there offline. */
  fetch(file: ServerFile, owner: FileOwner): Promise<LocalFile> {
    const underWay =
      this.fetching.get(file.path) ??
      this.findOrDownload(file, owner).finally(() => this.fetching.delete(file.path));
    this.fetching.set(file.path, underWay);
    return underWay;
  }

  /** Downloads a file afresh with the user's session, as an export needs. */
  async download({ path, name, type }: ServerFile): Promise<LocalFile> {
    const { device, tokens } = this.services;
    const token = await tokens.read();
    const place = `${folderFor(path)}/${safeName(name)}`;
    const uri = await device.files
      .download(device.apiUrl + path, { Authorization: bearer(token) }, place)
      .catch(() => null);
    const isSameSession = token === (await tokens.read());
    if (uri && isSameSession) return { uri, name, type, place };

    this.remove(folderFor(path));
    throw new CallFailure();
  }

  private async findOrDownload(file: ServerFile, owner: FileOwner): Promise<LocalFile> {
    const { device, stores } = this.services;
    const { path, name, type } = file;
    const uri = await device.files.find(`${folderFor(path)}/${safeName(name)}`);
    if (uri) return { uri, name, type };

    const downloaded = await this.download(file);
    stores
      .get(downloadsStore)
      .setState(({ ownerByPath }) => ({ ownerByPath: { ...ownerByPath, [path]: owner } }));
    return downloaded;
  }

  private get unsentFolder(): string {
    return `unsent/${this.services.account.user?.id}`;
  }

  private discardFinished(now: OutboxEntry[], before: OutboxEntry[]): void {
    // Between two users the outbox is swapped, not emptied.
    if (!this.services.account.user) return;
    const waiting = new Set(uploadsIn(now).map(({ place }) => place));
    for (const file of uploadsIn(before)) {
      if (!waiting.has(file.place)) this.discard(file);
    }
  }

  private isHeld({ kind, id, listedAs }: FileOwner): boolean {
    const record = this.services.records.get(kind, id);
    if (!record || !listedAs) return !!record;
    const items: SyncedRecord[] = Reflect.get(record, listedAs.field) ?? [];
    return items.some((item) => item.id === listedAs.id);
  }

  private removeOrphans(): void {
    const { copy, stores } = this.services;
    // A record that is missing from an incomplete copy may only be on its way.
    const { isCaughtUp } = stores.get(freshnessStore).getState();
    if (!isCaughtUp || !copy.cursor || !copy.progress.getState().isLoaded) return;

    const store = stores.get(downloadsStore);
    const all = Object.entries(store.getState().ownerByPath);
    const owned = Object.fromEntries(all.filter(([, owner]) => this.isHeld(owner)));
    const orphans = all.filter(([path]) => !owned[path]);
    for (const [path] of orphans) this.remove(folderFor(path));
    if (orphans.length > 0) store.setState({ ownerByPath: owned });
  }

  private async wipe(keepsOutbox: boolean): Promise<void> {
    const { files } = this.services.device;
    await files.removeFolder(DOWNLOADS);
    if (!keepsOutbox) await files.removeFolder(this.unsentFolder);
  }

  private remove(folder: string): void {
    const { files, reportError } = this.services.device;
    files.removeFolder(folder).catch(reportError);
  }
}

export const keptFiles = oncePerApp((services) => new KeptFiles(services));
