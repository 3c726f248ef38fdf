import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { request } from "node:http";
import { LIMITS } from "core/limits";
import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";
import { arrivedAtJob } from "../testing/arrived";
import { makeJpeg, onPostgres, tally, times } from "../testing/fixtures";
import { serverProcess, settingsFor } from "../testing/processes";

const MEMORY_CAP_MB = 512;
const TEN_MB = Buffer.alloc(LIMITS.photoBytes);

const flat = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: "grey" } });

/** The kernel caps each process alone, so this adds the most that its decoders held at once. */
function watchMemory(pid) {
  const read = (path) => readFile(`/proc/${path}`, "utf8").catch(() => "");
  const peakOf = async (id) => (/VmHWM:\s*(\d+)/.exec(await read(`${id}/status`))?.[1] ?? 0) / 1024;
  let decodersMb = 0;
  const timer = setInterval(async () => {
    const children = (await read(`${pid}/task/${pid}/children`)).match(/\d+/g) ?? [];
    const peaks = await Promise.all(children.map(peakOf));
    decodersMb = Math.max(
      decodersMb,
      peaks.reduce((sum, mb) => sum + mb, 0),
    );
  }, 20);
  onTestFinished(() => clearInterval(timer));
  return async () => (await peakOf(pid)) + decodersMb;
}

/** A server process of the test's own, under a memory cap, with a partner at a car and applicants to flood it. */
async function flooded(applicantCount) {
  const { server, partner, job, ...place } = await arrivedAtJob();
  const applicants = await times(applicantCount, () => server.account());
  const under = ["prlimit", `--data=${MEMORY_CAP_MB * 2 ** 20}`];
  const { url, client, child } = await serverProcess("serve", settingsFor(place), { under });

  /** Resolves once the bytes have left, with the request and its status, if one ever comes. */
  async function startUpload({ token }, bytes, length = bytes.length) {
    const headers = {
      authorization: `Bearer ${token}`,
      "content-length": length,
      connection: "keep-alive",
    };
    const upload = request(`${url}/me/id-photo`, { method: "PUT", agent: false, headers });
    onTestFinished(() => upload.destroy());
    const status = once(upload, "response").then(
      ([{ statusCode }]) => statusCode,
      () => "cut off",
    );
    await new Promise((resolve) => upload.on("error", resolve).write(bytes, resolve));
    return { upload, status };
  }

  return {
    applicants,
    startUpload,
    sendIdPhoto: ({ token }, bytes) => client(token).outcome("PUT /me/id-photo", bytes),
    sendJobPhoto: async (bytes) => client(partner.token).outcome(...job.photoCall("before", bytes)),
    peakMb: watchMemory(child.pid),
    ...place,
  };
}

/** As heavy as one from the app. Decoders ignore what follows a JPEG's end. */
const jobPhoto = async () =>
  Buffer.concat([await makeJpeg({ width: 1280, height: 960 })], 1_000_000);

describe.skipIf(onPostgres || process.platform !== "linux")(
  "a partner's photo gets through",
  () => {
    test("100 unfinished 10 MB uploads, whose room is free again once they hang up", async ({
      annotate,
    }) => {
      const { applicants, startUpload, sendIdPhoto, sendJobPhoto, peakMb } = await flooded(10);
      const uploads = await times(100, (n) =>
        startUpload(applicants[n < 80 ? 0 : n % 10], TEN_MB.subarray(1), TEN_MB.length),
      );
      expect(await Promise.race(uploads.map(({ status }) => status))).toBe(503);
      expect(await sendJobPhoto(await jobPhoto())).toBe("200");
      await annotate(`${Math.round(await peakMb())} MB`);
      expect(await peakMb()).toBeLessThan(MEMORY_CAP_MB);

      for (const { upload } of uploads) upload.destroy();
      const heavy = Buffer.concat([await makeJpeg()], TEN_MB.length);
      await expect.poll(() => sendIdPhoto(applicants[0], heavy), { timeout: 60_000 }).toBe("200");
    });

    test("images that are small to send and large to decode", async ({ annotate }) => {
      const { applicants, sendIdPhoto, sendJobPhoto, peakMb } = await flooded(4);
      const progressive = (side) =>
        flat(side).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer();
      const interlaced = (side) => flat(side).png({ progressive: true }).toBuffer();
      for (const make of [progressive, interlaced]) {
        for (const [side, outcome] of [
          [8000, "413 photo_pixels"],
          [4000, "200"],
        ]) {
          const image = await make(side);
          const flood = times(4, (n) => sendIdPhoto(applicants[n], image));
          expect(await sendJobPhoto(await jobPhoto())).toBe("200");
          expect(tally(await flood)).toEqual({ [outcome]: 4 });
        }
      }
      await annotate(`${Math.round(await peakMb())} MB`);
      expect(await peakMb()).toBeLessThan(MEMORY_CAP_MB);
    });

    test("30 uploads that hang up, which are dropped undecoded", async () => {
      const { applicants, startUpload, sendIdPhoto, sendJobPhoto, photoFiles } = await flooded(31);
      const image = await flat(4000).png({ progressive: true }).toBuffer();
      const uploads = await times(30, (n) => startUpload(applicants[n], image));
      await Promise.race(uploads.map(({ status }) => status));
      for (const { upload } of uploads) upload.destroy();
      expect(await sendJobPhoto(await jobPhoto())).toBe("200");
      // This one is behind all of them that stayed in line.
      expect(await sendIdPhoto(applicants[30], image)).toBe("200");
      expect(photoFiles().length).toBeLessThan(15);
    });
  },
);
