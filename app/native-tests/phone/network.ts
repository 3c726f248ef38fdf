// The native half of React Native's XMLHttpRequest.
import { Agent, request } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { DeviceEventEmitter } from "react-native";
import { DROPPED, native, system, systemTimers } from "./process";
import { isAndroid } from "./system";

/** `link` is "up", "down" or "hanging". `bytes` counts both ways, with the headers. */
export const network = { link: "up", calls: [], bytes: 0 };

const agent = new Agent({ keepAlive: true });
const CLIENT_HEADERS = { "accept-encoding": "gzip", "user-agent": "okhttp/4.12.0" };

function exchange({ method, url, headers, data }) {
  return new Promise((resolve, reject) => {
    // The server under test takes its time from this header.
    const all = { ...CLIENT_HEADERS, ...headers, now: Date.now() };
    const call = request(url, { method, agent, headers: all }).on("error", reject);
    call.on("socket", (socket) => {
      const before = socket.bytesRead + socket.bytesWritten;
      call.on("response", async (reply) => {
        const body = await buffer(reply);
        network.bytes += socket.bytesRead + socket.bytesWritten - before;
        resolve({ reply, body: reply.headers["content-encoding"] ? gunzipSync(body) : body });
      });
    });
    call.end(data.base64 ? Buffer.from(data.base64, "base64") : data.string);
  });
}

const send = native(async (call) => {
  network.calls.push(`${call.method} ${call.url}`);
  if (network.link === "down") throw new Error("Unable to resolve host");
  return network.link === "hanging" ? DROPPED : exchange(call);
});

function sendRequest(id, call) {
  const emit = (name, ...details) => DeviceEventEmitter.emit(name, [id, ...details]);
  const caller = system.process;
  const timer = systemTimers.globals.setTimeout(() => {
    if (system.process === caller) emit("didCompleteNetworkResponse", "timeout", true);
  }, call.timeout || Infinity);
  send(call)
    .then(
      ({ reply, body }) => {
        emit("didReceiveNetworkResponse", reply.statusCode, { ...reply.headers }, call.url);
        emit(
          "didReceiveNetworkData",
          body.toString(call.responseType === "text" ? "utf8" : "base64"),
        );
        emit("didCompleteNetworkResponse", null);
      },
      (error) => emit("didCompleteNetworkResponse", error.message, false),
    )
    .finally(() => systemTimers.globals.clearTimeout(timer));
}

let made = 0;

const android = (method, url, id, headers, data, responseType, _incremental, timeout) =>
  sendRequest(id, {
    method,
    url,
    headers: Object.fromEntries(headers),
    data,
    responseType,
    timeout,
  });

function ios(call, onMade) {
  onMade((made += 1));
  sendRequest(made, call);
}

export const Networking = { sendRequest: isAndroid ? android : ios, abortRequest() {} };

export const closeConnections = () => agent.destroy();
