import type { FeedFormat } from '@muster/domain/connectors/kinds';
import { readFileSync } from 'node:fs';
import { firstArcgisPage } from './formats/arcgis';
import { readPage, readPages, type FeedReading } from './formats/feed';
import { readFile } from './formats/file';
import { firstMastodonPage } from './formats/mastodon';
import { firstSensorThingsPage } from './formats/sensorThings';
import { firstSocrataPage } from './formats/socrata';
import type { Mapped, Mapping } from './item';
import { mapSource } from './mapping/mapSource';
import type { Page, Source } from './source';

const FIRST_PAGES: Partial<Record<FeedFormat, typeof firstMastodonPage>> = {
  arcgis: firstArcgisPage,
  socrata: firstSocrataPage,
  sensorthings: firstSensorThingsPage,
  mastodon: firstMastodonPage,
};

interface PageOutline {
  count: number;
  next: string[];
  cursor?: string;
}

interface FileOnDisk {
  name: string;
  path: string;
}

function openFile({ name, path }: FileOnDisk, { fieldMap }: Mapping): Promise<Source> {
  return readFile({ name, bytes: readFileSync(path) }, fieldMap.recordsPath);
}

/** All that the reader's process does. It has no database and makes no requests. */
export const readerTasks = {
  async mapFile(file: FileOnDisk, mapping: Mapping): Promise<Mapped> {
    return mapSource(await openFile(file, mapping), mapping);
  },

  firstPage(format: FeedFormat, endpoint: string, cursor: string | null): string {
    return FIRST_PAGES[format]?.(endpoint, cursor) ?? endpoint;
  },

  outlinePage(page: Page, reading: FeedReading): PageOutline {
    const { records, next = [], cursor } = readPage(page, reading);
    return { count: records.length, next, cursor };
  },

  mapPages(pages: Page[], reading: FeedReading, mapping: Mapping): Mapped {
    return mapSource(readPages(pages, reading), mapping);
  },
};

export type ReaderTasks = typeof readerTasks;

export interface TaskAnswer<Result = unknown> {
  result: Result;
  /** How large the process has grown. */
  memoryBytes: number;
}

export async function runTask(task: keyof ReaderTasks, input: unknown[]): Promise<TaskAnswer> {
  const result: unknown = await Reflect.apply(readerTasks[task], undefined, input);
  return { result, memoryBytes: process.memoryUsage.rss() };
}
