export interface LocalFile {
  uri: string;
  name: string;
  /** The media type. */
  type: string;
  /** Set once the file is kept. Unlike `uri`, it survives an iOS update, which moves the app. */
  place?: string;
}

export interface PickedFile extends LocalFile {
  /** In bytes. */
  size: number;
}

/** A `place` is a path inside the app's own folder, which the system never purges. */
export interface FilesAdapter {
  /** Opens the system's document picker. Null when the user cancels. */
  pick: (mediaTypes?: string[]) => Promise<PickedFile | null>;
  /** Adds the file to a form as `file`. False when it is no longer on the phone. */
  attach: (form: FormData, file: LocalFile) => Promise<boolean>;
  /** Moves a picked file to a place. */
  keep: (file: LocalFile, place: string) => Promise<LocalFile>;
  /** Resolves to the file's uri. A download that fails leaves nothing at the place. */
  download: (url: string, headers: Record<string, string>, place: string) => Promise<string>;
  /** The uri of the file at a place. */
  find: (place: string) => Promise<string | null>;
  /** Deletes a folder of places, with all that it holds. */
  removeFolder: (folder: string) => Promise<void>;
  /** Shows a document in the system's viewer. Rejects when the phone has none. */
  view: (file: LocalFile) => Promise<void>;
  /** Opens the system's share sheet. */
  share: (file: LocalFile) => Promise<void>;
}
