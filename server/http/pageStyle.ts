export const PAGE_STYLE = `
:root { color-scheme: light dark; --ground: #fff; --card: #f2f5f9; --text: #17203a; --quiet: #4d5772;
  --line: #737d96; --green: #087a25; --on-green: #fff; --red: #b3261e }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0b1230; --card: #18214a; --text: #f4f6fb; --quiet: #b6bfd8; --line: #8591b5;
    --green: #4ade80; --on-green: #0b1230; --red: #ffb4ab }
}
* { box-sizing: border-box }
body { margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 500 1rem/1.5 Montserrat, system-ui, sans-serif }
main { max-width: 30rem; margin: auto; padding: 20px 24px }
h1, h2, h3, h4 { margin: 28px 0 8px; font-weight: 700; line-height: 1.3 }
h1 { margin: 0 0 4px; font-size: 1.75rem }
h2 { font-size: 1.3125rem }
h3 { font-size: 1.125rem }
p, li { margin: 0 0 12px }
ul { margin: 0; padding-left: 20px }
.product { margin: 0; color: var(--green); font-weight: 700 }
.quiet, .hint, dt { color: var(--quiet) }
.hint, .error { margin: 4px 0 12px; font-size: 0.9375rem }
.error { color: var(--red); font-weight: 700 }
label { display: block; margin-bottom: 4px; font-weight: 700 }
input, button { width: 100%; min-height: 56px; font: inherit; font-size: 1.125rem }
input { padding: 0 16px; border: 1px solid var(--line); border-radius: 16px;
  background: var(--card); color: inherit }
.show:not([hidden]) { display: flex; align-items: center; margin: -8px 0 8px -12px }
.show input { flex: none; width: 48px; min-height: 48px; margin: 0; padding: 0; appearance: none;
  border: 12px solid var(--ground); box-shadow: inset 0 0 0 2px var(--line) }
.show input:checked { background: var(--green);
  box-shadow: inset 0 0 0 2px var(--green), inset 0 0 0 5px var(--ground) }
[aria-invalid] { border: 2px solid var(--red) }
button { margin-bottom: 12px; padding: 0 20px; border: 2px solid var(--green); border-radius: 28px;
  background: var(--green); color: var(--on-green); font-weight: 700; cursor: pointer }
button.outline { background: none; color: var(--green) }
button:active, a:active { opacity: .7 }
:focus-visible { outline: 3px solid var(--green); outline-offset: 2px }
nav { display: flex; flex-wrap: wrap; gap: 0 24px }
a { display: inline-flex; align-items: center; min-width: 48px; min-height: 48px; color: var(--green) }
a[aria-current] { color: inherit; font-weight: 700; text-decoration: none }
.card { margin: 12px 0; padding: 16px; border-radius: 16px; background: var(--card) }
.card > :first-child { margin-top: 0 }
.card > :last-child { margin-bottom: 0 }
.point { border: 2px solid var(--green); font-size: 1.125rem }
dt { margin-top: 8px; font-size: 0.9375rem }
dd { margin: 0 }
`;
