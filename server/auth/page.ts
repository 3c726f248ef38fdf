import type { Language } from "core/language";
import { LIMITS } from "core/limits";
import { LOCALES, type Text } from "core/locales/index";
import type { AuthorizeRequest } from "core/schemas/auth";
import type { FastifyReply } from "fastify";
import { errorBody, startRefusing } from "../http/errors";
import { PAGE_SCRIPT, renderPage } from "../http/page";
import { say } from "../http/text";
import type { Refusal } from "../refusal";

/** An account that the page signs in to with one tap. */
export interface OneTapAccount {
  label: keyof Text["server"]["demo"];
  phone: string;
  password: string;
}

interface PageState {
  asked: AuthorizeRequest;
  language: Language;
  resetting: boolean;
  oneTapAccounts: OneTapAccount[];
  phone?: string;
  code?: string;
  refused?: Refusal;
}

const FORM = `<form method="post" action="/auth/authorize" novalidate>
{{#hidden}}<input type="hidden" name="{{name}}" value="{{value}}">{{/hidden}}`;

const TEMPLATE = `<h1>{{title}}</h1>
{{#samples.length}}<p>{{text.samples}}</p>
{{#samples}}${FORM}
<input type="hidden" name="phone" value="{{phone}}">
<input type="hidden" name="password" value="{{password}}">
<button name="intent" value="sign-in" class="{{look}}">{{label}}</button>
</form>{{/samples}}
<h2>{{text.ownAccount}}</h2>{{/samples.length}}
<p class="quiet">{{lead}}</p>
{{#alert}}<p class="error" role="alert">{{alert}}</p>{{/alert}}
${FORM}
{{#fields}}<label for="{{name}}">{{label}}</label>
<input id="{{name}}" name="{{name}}" type="{{type}}" inputmode="{{mode}}" autocomplete="{{fill}}"
 value="{{value}}" required autocapitalize="none" spellcheck="false"
 aria-describedby="{{name}}-note"{{#error}} aria-invalid="true" autofocus{{/error}}>
{{#error}}<p id="{{name}}-note" class="error" role="alert">{{error}}</p>{{/error}}
{{^error}}<p id="{{name}}-note" class="hint">{{hint}}</p>{{/error}}
{{/fields}}
<label class="show" hidden><input id="show" type="checkbox">{{text.show}}</label>
{{#resetting}}<button name="intent" value="reset">{{text.reset}}</button>{{/resetting}}
{{^resetting}}<button name="intent" value="sign-in">{{text.signIn}}</button>
<button name="intent" value="create" class="outline">{{text.create}}</button>{{/resetting}}
</form>
<nav><a href="/auth/authorize?{{otherQuery}}">{{otherPage}}</a>
<a href="/privacy?lang={{language}}">{{text.privacy}}</a></nav>
<script>{{{script}}}</script>`;

export function signInPage(reply: FastifyReply, state: PageState): string {
  const { asked, language, resetting, refused } = state;
  const text = LOCALES[language].text.server.signIn;
  if (refused) startRefusing(reply, refused);
  const error = refused && errorBody(refused, language);
  const hidden = Object.entries(asked).filter((pair): pair is [string, string] => !!pair[1]);
  const fields = [
    {
      name: "phone",
      label: text.phone,
      type: "tel",
      mode: "tel",
      fill: "username",
      value: state.phone,
    },
    ...(resetting
      ? [
          {
            name: "code",
            label: text.code,
            type: "text",
            mode: "numeric",
            fill: "one-time-code",
            value: state.code,
          },
        ]
      : []),
    {
      name: "password",
      label: resetting ? text.newPassword : text.password,
      type: "password",
      mode: "text",
      fill: resetting ? "new-password" : "current-password",
      hint: say(language, "server:signIn.passwordHint", LIMITS.passwordChars),
    },
  ];
  return renderPage(reply, language, TEMPLATE, {
    text,
    resetting,
    script: PAGE_SCRIPT,
    title: resetting ? text.resetTitle : text.title,
    lead: resetting ? text.resetLead : text.lead,
    alert: error && !error.fields && error.message,
    hidden: hidden.map(([name, value]) => ({ name, value })),
    fields: fields.map((field) => ({ ...field, error: error?.fields?.[field.name] })),
    samples: (resetting ? [] : state.oneTapAccounts).map((account, index) => ({
      ...account,
      label: LOCALES[language].text.server.demo[account.label],
      look: index === 0 ? "" : "outline",
    })),
    otherPage: resetting ? text.back : text.forgot,
    otherQuery: new URLSearchParams([...hidden, ["intent", resetting ? "sign-in" : "reset"]]),
  });
}
