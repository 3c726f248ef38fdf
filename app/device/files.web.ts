import { MINUTE_MS } from "core/time";
import { getDocumentAsync } from "expo-document-picker";
import type * as Native from "./files";

export const pickSheet: typeof Native.pickSheet = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  const bytes = async () => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, bytes };
};

export const saveFile: typeof Native.saveFile = async (name, bytes, type) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
  link.download = name;
  link.click();
  // The browser reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};
