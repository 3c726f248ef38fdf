import type { Operator } from "core/api/common";
import { type Language, LANGUAGES } from "core/language";
import { LOCALES } from "core/locales/index";
import { composeNotice, NOTICE_IDS, NOTICE_VERSION } from "core/notices/index";
import type { FastifyReply } from "fastify";
import { renderPage } from "../http/page";
import { say } from "../http/text";

const TEMPLATE = `<h1>{{title}}</h1>
<nav>{{#languages}}<a href="/privacy?lang={{tag}}" lang="{{tag}}"{{#current}} aria-current="page"{{/current}}>{{name}}</a>{{/languages}}</nav>
{{#notices}}<article id="{{id}}">
<div class="card point"><h2>{{title}}</h2><p>{{point}}</p></div>
{{#sections}}<section id="{{id}}"><h3>{{heading}}</h3>
<ul>{{#lines}}<li>{{.}}</li>{{/lines}}</ul>
{{#kinds}}<div class="card"><h4>{{name}}</h4>
<dl>{{#facts}}<dt>{{label}}</dt><dd>{{text}}</dd>{{/facts}}</dl></div>{{/kinds}}
</section>{{/sections}}
</article>{{/notices}}
<p class="hint">{{version}}</p>`;

export const privacyPage = (reply: FastifyReply, operator: Operator, language: Language) =>
  renderPage(reply, language, TEMPLATE, {
    title: say(language, "server:privacy.title"),
    version: say(language, "server:privacy.version", { version: NOTICE_VERSION }),
    languages: LANGUAGES.map((tag) => ({
      tag,
      name: LOCALES[tag].name,
      current: tag === language,
    })),
    notices: NOTICE_IDS.map((id) =>
      composeNotice(id, operator, (key, values) => say(language, `notices:${key}`, values)),
    ),
  });
