import { limits } from '../limits';

export const ICON_MEDIA_TYPES = ['image/png', 'image/svg+xml'];

export const ICON_PROBLEMS = {
  format: 'Choose a PNG or SVG image.',
  size: 'Choose an icon of 256 KB or less.',
};

/** What a phone can tell before uploading. The server goes by the content. */
export function iconFileProblem(file: { name: string; type: string; size: number }): string | null {
  const isImage = ICON_MEDIA_TYPES.includes(file.type) || /\.(png|svg)$/i.test(file.name);
  if (!isImage) return ICON_PROBLEMS.format;
  return file.size > limits.iconBytes ? ICON_PROBLEMS.size : null;
}
