function encode(body) {
  if (body === undefined) return {};
  if (body instanceof Uint8Array) return { type: "image/jpeg", payload: Buffer.from(body) };
  if (body instanceof URLSearchParams) {
    return { type: "application/x-www-form-urlencoded", payload: String(body) };
  }
  return { type: "application/json", payload: JSON.stringify(body) };
}

/** Calls the server through `inject`. A call is written as "POST /duty". */
export function clientOf(app, token) {
  /** Gives `{status, headers, body}`. The body is parsed JSON, a page's text or an image's bytes. */
  async function call(line, body, headers = {}) {
    const [method, url] = line.split(/ (.*)/s);
    const { type, payload } = encode(body);
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(type && { "content-type": type }),
        ...headers,
      },
    });
    const given = reply.headers["content-type"] ?? "";
    const content = /^image|spreadsheet/.test(given) ? reply.rawPayload : reply.body;
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: given.includes("json") ? reply.json() : content,
    };
  }

  /** Gives the body, and throws unless the call succeeded. */
  async function ok(...request) {
    const { status, body } = await call(...request);
    if (status >= 300) throw new Error(`${request[0]} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** Gives the status and the error's code, such as "422 slot_overlap", or "200". */
  async function outcome(...request) {
    const { status, body } = await call(...request);
    return status < 400 ? String(status) : `${status} ${body.code}`;
  }

  /** Gives the items of every page of a list. */
  async function all(path) {
    const items = [];
    let cursor = "";
    do {
      const page = await ok(`GET ${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  return { token, call, ok, outcome, all };
}
