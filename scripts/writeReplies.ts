// Run `npx tsx scripts/writeReplies.ts` after changing what a route replies with.
import { writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import { describeReplies, REPLIES_FILE } from "./replies";

const style = { ...(await resolveConfig(REPLIES_FILE)), filepath: REPLIES_FILE };
await writeFile(REPLIES_FILE, await format(JSON.stringify(describeReplies()), style));
