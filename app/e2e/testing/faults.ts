/** Has the server answer photo uploads with this error for as long as `when` holds. */
export function failPhotos(company, status, message, when = () => true) {
  company.fault = (request, reply) => {
    const isUpload = request.method === "POST" && request.url.endsWith("/photos");
    if (!isUpload || !when(JSON.parse(request.headers["job-photo"]))) return false;
    const headers = { "content-type": "application/json", "server-time": company.clock.now() };
    return reply.writeHead(status, headers).end(JSON.stringify({ code: "server_error", message }));
  };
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
