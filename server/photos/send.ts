import type { FastifyReply } from "fastify";
import { found } from "../refusal";
import { thumbnailOf } from "./clean";
import type { PhotoStore } from "./store";

export async function photoReply(
  reply: FastifyReply,
  photos: PhotoStore,
  file: string,
  size: "thumb" | undefined,
): Promise<Buffer> {
  const jpeg = found(await photos.get(file));
  const bytes = size ? await thumbnailOf(jpeg) : jpeg;
  reply.type("image/jpeg");
  return bytes;
}
