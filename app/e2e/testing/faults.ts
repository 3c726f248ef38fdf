function answer(company, reply, status, body) {
  const headers = { "content-type": "application/json", "server-time": company.clock.now() };
  return reply.writeHead(status, headers).end(JSON.stringify(body));
}

export function replaceReply(company, path, body) {
  company.fault = (request, reply) => request.url === path && answer(company, reply, 200, body);
}

/** The next POST is carried out, and its reply is cut short. With no reply at all, Chromium would resend. */
export function loseReply(company, pathEnd) {
  company.fault = (request, reply) => {
    if (request.method !== "POST" || !request.url.endsWith(pathEnd)) return;
    company.fault = null;
    reply.end = () => {
      reply.flushHeaders();
      request.socket.end();
    };
  };
}

/** Has the server answer photo uploads with this error for as long as `when` holds. */
export function failPhotos(company, status, message, when = () => true) {
  company.fault = (request, reply) => {
    const isUpload = request.method === "POST" && request.url.endsWith("/photos");
    if (!isUpload || !when(JSON.parse(request.headers["job-photo"]))) return false;
    return answer(company, reply, status, { code: "server_error", message });
  };
}

/**
 * Gives the page a camera whose picture a test sets with `phone.aimAt`: "car" is sharp, "blur" is
 * the same out of focus, and "dark" is a covered lens. With "hang", a shot is never answered.
 */
export async function withAimedCamera(phone) {
  phone.aimAt = (scene) => phone.page.evaluate((name) => window.aimAt(name), scene);
  await phone.context.addInitScript(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
    const pen = canvas.getContext("2d");
    let scene = "car";
    function draw() {
      pen.filter = "none";
      pen.fillStyle = scene === "dark" ? "#080808" : "#999";
      pen.fillRect(0, 0, 640, 480);
      pen.filter = scene === "blur" ? "blur(12px)" : "none";
      for (let n = 0; n < 24 && scene !== "dark"; n++) {
        pen.fillStyle = n % 2 ? "#123" : "#eee";
        pen.beginPath();
        pen.arc(60 + (n % 6) * 104, 60 + Math.floor(n / 6) * 120, 30 + Math.random() * 9, 0, 7);
        pen.fill();
      }
    }
    const { createImageBitmap: grab } = window;
    window.createImageBitmap = (source) => {
      if (!(source instanceof HTMLVideoElement)) return grab(source);
      return scene === "hang" ? new Promise(() => {}) : grab(canvas);
    };
    window.aimAt = (name) => ((scene = name), draw());
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = canvas.captureStream();
      draw();
      return stream;
    };
  });
}

/** Stops the phone's database from growing. Gives a function that frees the space again. */
export async function fillDisk(phone) {
  const [database] = phone.page.workers();
  await database.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.freeSpace = () => void (prototype.write = write);
    prototype.write = function (bytes, options) {
      if (options.at >= this.getSize()) throw new DOMException("Full", "QuotaExceededError");
      return write.call(this, bytes, options);
    };
  });
  return () => database.evaluate(() => self.freeSpace());
}
