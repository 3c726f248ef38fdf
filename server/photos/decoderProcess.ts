import { buffer } from "node:stream/consumers";
import { serialize } from "node:v8";
import { decode } from "./decode";

// A program of its own: it takes an image's bytes and the long edge to keep, and prints the result.

process.stdout.write(serialize(await decode(await buffer(process.stdin), Number(process.argv[2]))));
