export interface LocalFile {
  uri: string;
  name: string;
  /** The media type. */
  type: string;
}

export interface FilesAdapter {
  /** Adds the file to a form as `file`. False when it is no longer on the phone. */
  attach: (form: FormData, file: LocalFile) => Promise<boolean>;
}
