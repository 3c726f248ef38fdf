import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { withDeadline } from "./deadline";

export interface PickedFile {
  name: string;
  /** In bytes, so that a file which is too large need not be read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Null if dismissed. Any file can be picked, since phones disagree on the type of a CSV. */
export async function pickSheet(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => withDeadline(file.bytes()) };
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}
