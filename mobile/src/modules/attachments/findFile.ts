import type { LocalFile } from '@/device/files/types';
import { keptFiles, type FileOwner, type ServerFile } from '@/services/keptFiles';
import type { Services } from '@/services/services';

/** The user's own file while it waits to be uploaded to the path, and after that the server's. */
export async function findFile(
  services: Services,
  file: ServerFile,
  owner: FileOwner,
): Promise<LocalFile> {
  for (const { request } of services.outbox.entries) {
    if (request.via !== 'upload' || request.path !== file.path || !request.file.place) continue;
    const uri = await services.device.files.find(request.file.place);
    if (uri) return { ...request.file, uri };
  }
  return keptFiles(services).fetch(file, owner);
}
