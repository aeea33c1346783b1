import { idSchema } from '@muster/domain/input/fields';

const ID_LENGTH = 36;

/** An uploaded icon's key is its id. */
export function isUploadedIcon(iconKey: string): boolean {
  // Asked of every marker, and a parse that fails is slow.
  return iconKey.length === ID_LENGTH && idSchema.safeParse(iconKey).success;
}

export function uploadedIconUrl(apiUrl: string, iconKey: string): string {
  return `${apiUrl.replace(/\/$/, '')}/icons/${iconKey}`;
}
