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

/** Gives the routes of `scope` the headers of a page with no script, and errors as pages. */
export async function servePages(scope: FastifyInstance, origins: () => string[]): Promise<void> {
  await scope.register(helmet, {
    ...HTML_HEADERS,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${createHash("sha256").update(PAGE_STYLE).digest("base64")}'`],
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
