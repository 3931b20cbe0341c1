import { palettes } from '../../ui/tokens';
import { markup } from './html';

/** Paper is white whatever the phone's theme. */
export const INKS = { ...palettes.light, background: palettes.light.surface };

// Only iOS takes page margins as an option, so both systems get them as padding.
export const STYLE = markup`<style>
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { padding: 22pt 28pt; font: 8pt/1.22 Helvetica, Roboto, Arial, sans-serif; color: ${INKS.ink}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100% }
header, .answer, .lines { display: flex; gap: 1.2em }
header { align-items: center; margin-bottom: .7em }
header svg { flex: none; width: 3em }
h1 { font-size: 1.55em; line-height: 1.1 }
h2 { font-size: 1.5em }
h3 { font-size: 1.1em; margin: .7em 0 .2em }
.answer > div { flex: 1; padding: .7em 1em; border-radius: .8em }
.answer p { margin-top: .25em }
.answer > svg { flex: none; width: 5.6em; align-self: center }
.verdict svg { width: 1em; margin-right: .3em; vertical-align: -.12em }
table { width: 100%; margin-top: .5em; border-collapse: collapse; table-layout: fixed; font-size: inherit }
th, td { padding: .25em .6em .25em 0; border-bottom: .5pt solid ${INKS.border}; text-align: left; vertical-align: top }
th:first-child { width: 37% }
.lines > p { flex: 1 }
.muted, footer { color: ${INKS.muted} }
.warning { color: ${INKS.danger.text} }
footer { margin-top: .6em; padding-top: .4em; border-top: .5pt solid ${INKS.border} }
.name { margin-right: .3em }
body.roomy { padding: 28pt 32pt; font-size: 9pt; line-height: 1.35 }
.roomy .answer > div { font-size: 1.25em }
.roomy th:first-child { width: 26% }
.roomy .name, .roomy .lines span { display: block }
.roomy h3, .roomy table, .roomy footer { margin-top: 1.2em }
.roomy > p { margin-top: .25em }
</style>`;
