import { buffer } from "node:stream/consumers";
import { problem } from "core/problem";
import { gridsIn, Unreadable } from "./grids";
import { tableIn } from "./table";

// A program of its own: it takes a file's bytes, and prints its table or a problem as JSON.

const answer = await gridsIn(await buffer(process.stdin))
  .then(tableIn)
  .catch((error: unknown) =>
    error instanceof Unreadable ? error.problem : problem("not_a_sheet"),
  );
process.stdout.write(JSON.stringify(answer));
