import { createHash } from "node:crypto";
import helmet from "@fastify/helmet";
import { APP_SCHEME } from "core/api/common";
import type { Language } from "core/language";
import { LOCALES } from "core/locales/index";
import type { FastifyInstance, FastifyReply } from "fastify";
import Mustache from "mustache";
import { asRefusal, errorBody, startRefusing } from "./errors";
import { languageOf } from "./input";
import { PAGE_STYLE } from "./pageStyle";
import { HTML_HEADERS } from "./webApp";

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · {{product}}</title>
<link rel="icon" href="data:,">
<style>{{{style}}}</style>
</head>
<body><main><p class="product">{{product}}</p>
{{>content}}
</main></body>
</html>`;

/**
 * The sign-in form works without this. It adds Show password, and carries what was typed to the
 * next page through the tab's own storage, so that the server never sends a password back.
 */
export const PAGE_SCRIPT = `
const { phone, password, show } = document.querySelector("#password").form.elements;
show.parentElement.hidden = false;
show.onchange = () => { password.type = show.checked ? "text" : "password" };
const keep = (typed) => sessionStorage.setItem("typed", JSON.stringify(typed));
password.form.onsubmit = () => {
  password.type = "password";
  show.checked = false;
  keep({ password: password.value });
};
document.querySelector("nav").onclick = () => keep({ phone: phone.value });
const typed = JSON.parse(sessionStorage.getItem("typed")) || {};
sessionStorage.removeItem("typed");
if (typed.phone) phone.value = typed.phone;
if (typed.password && document.querySelector(".error")) password.value = typed.password;
`;

const FAILED = `<h1>{{title}}</h1><p class="error" role="alert">{{message}}</p><p>{{lead}}</p>`;

/** Mustache escapes every value, so what people typed stays text. */
export function renderPage(
  reply: FastifyReply,
  language: Language,
  content: string,
  view: { title: string } & Record<string, unknown>,
): string {
  reply.type("text/html; charset=utf-8");
  const { product } = LOCALES[language].text.server;
  return Mustache.render(LAYOUT, { ...view, language, product, style: PAGE_STYLE }, { content });
}

const hashOf = (inline: string) =>
  `'sha256-${createHash("sha256").update(inline).digest("base64")}'`;

/** Lets the routes of `scope` run no script or style but our own, and gives their errors as pages. */
export async function servePages(scope: FastifyInstance, origins: () => string[]): Promise<void> {
  await scope.register(helmet, {
    ...HTML_HEADERS,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [hashOf(PAGE_STYLE)],
        scriptSrc: [hashOf(PAGE_SCRIPT)],
        imgSrc: ["data:"],
        // Browsers hold the redirect after a form to this rule too.
        formAction: ["'self'", `${APP_SCHEME}:`, () => origins().join(" ")],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  scope.setErrorHandler((error: Error, request, reply) => {
    const refused = asRefusal(error, request);
    const language = languageOf(request, (request.query as Record<string, unknown>).ui_locales);
    const view = { ...LOCALES[language].text.server.failed, ...errorBody(refused, language) };
    startRefusing(reply, refused).send(renderPage(reply, language, FAILED, view));
  });
}
