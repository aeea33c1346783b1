import { idSchema } from '@muster/domain/input/fields';

/** An uploaded icon's key is its id. */
export function isUploadedIcon(iconKey: string): boolean {
  return idSchema.safeParse(iconKey).success;
}

export function uploadedIconUrl(apiUrl: string, iconKey: string): string {
  return `${apiUrl.replace(/\/$/, '')}/icons/${iconKey}`;
}
