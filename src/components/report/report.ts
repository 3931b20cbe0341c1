import type { Check } from '../../core/check';
import { present } from '../../core/lists';
import { countryOf } from '../../core/tables/countries';
import { LOGO } from '../drawings/logo';
import { byVerdict, vehiclePicture } from '../drawings/vehicle';
import { toneOf, verdictMark } from '../drawings/verdict-mark';
import { presentCheck, type CheckView } from '../words/check';
import type { GrooveView } from '../words/groove';
import type { LineView } from '../words/lines';
import { tireList } from '../words/names';
import type { StatusView } from '../words/status';
import type { TireView } from '../words/tire';
import { capitalized, dotted, sentences, type Words } from '../words/words';
import { markup, svg } from './html';
import { INKS, STYLE } from './style';

/** A report with no more text than this has room for larger type. */
const ROOMY_CHARACTERS = 1950;

function verdictWord({ verdict, label }: StatusView) {
  const { text, shape } = INKS[toneOf(verdict)];
  const mark = verdict && svg(verdictMark(verdict, shape, INKS.surface));
  return markup`<b class="verdict" style="color: ${text}">${mark}${label}</b>`;
}

const marks = (status: StatusView) =>
  status.marks.map(
    ({ text, warning }, index) =>
      markup`${index > 0 && ' · '}<b class="${warning ? 'warning' : 'muted'}">${text}</b>`,
  );

function answer({ status, headline, warnings, tires }: CheckView) {
  const diagram = vehiclePicture(
    tires.map(({ assessment }) => byVerdict(assessment, INKS)),
    INKS,
  );
  return markup`<section class="answer">
    <div style="background: ${INKS[toneOf(status.verdict)].tint}">
      <h2>${verdictWord(status)}</h2>
      <p><b>${headline.lead}</b> ${headline.rest}</p>
      ${warnings.map(({ title, text }) => markup`<p><b class="warning">${title}.</b> ${text}</p>`)}
      <p>${marks(status)}</p>
    </div>${svg(diagram)}
  </section>`;
}

function grooveCell({ t }: Words, view: GrooveView | null) {
  if (!view) return markup`<td class="muted">${t('groove.skipped')}</td>`;
  const figure = view.estimate
    ? markup`<b>${view.value}</b> (${view.range})`
    : markup`<b>${view.range ?? view.value}</b>`;
  return markup`<td>${figure}<br><span class="muted">${dotted(view.method, view.verdictLabel)}</span></td>`;
}

function readings(words: Words, tires: TireView[]) {
  const row = ({ name, status, made, grooves }: TireView) => markup`<tr>
    <td><b class="name">${name}</b> ${verdictWord(status)}<p>${marks(status)}</p><p class="muted">${made}</p></td>
    ${grooves.map(({ view }) => grooveCell(words, view))}
  </tr>`;
  const names = tires[0]?.grooves.map(({ name }) => markup`<th>${name}</th>`);
  return markup`<table><tr><th>${words.t('report.tire')}</th>${names}</tr>${tires.map(row)}</table>`;
}

/** Prints each note once, after the tires that share it. */
function notes(words: Words, { tires, flags }: CheckView) {
  const notesOf = ({ advice, doubt, notes: rest }: TireView) =>
    present([sentences(advice, doubt?.text), ...rest]);
  const byOwners = new Map<string, string>();
  const ownFirst = [...new Set(tires.flatMap(notesOf))]
    .map((note) => ({ note, sharing: tires.filter((tire) => notesOf(tire).includes(note)) }))
    .sort((a, b) => a.sharing.length - b.sharing.length);
  for (const { note, sharing } of ownFirst) {
    const owners =
      sharing.length === tires.length
        ? words.t('report.everyTire')
        : capitalized(tireList(words, sharing));
    byOwners.set(owners, sentences(byOwners.get(owners), note));
  }
  return markup`${[...byOwners].map(([owners, text]) => markup`<p><b>${owners}:</b> ${text}</p>`)}<p>${sentences(...flags)}</p>`;
}

const line = ({ label, depth, badges, scope, source }: LineView) =>
  markup`<p><b>${dotted(`${label} ${depth}`, ...badges)}</b><br>${scope} <span class="muted">${source}</span></p>`;

/** Keeps letters and digits of any script, so no name can form a path or upset a file system. */
function fileNameOf({ t }: Words, vehicleName: string, date: string): string {
  const name = vehicleName.replace(/[^\p{L}\p{M}\p{Nd}]+/gu, ' ').trim();
  return `${sentences(t('report.fileName'), name, date)}.pdf`;
}

/** A saved check as one printable page, with nothing to fetch. */
export function buildReport(words: Words, check: Check, vehicleName: string) {
  const { t } = words;
  const view = presentCheck(words, check);
  const body = markup`
    <header>${svg(LOGO)}<div>
      <h1>${vehicleName}</h1>
      <p class="muted">${dotted(t('report.title'), t(`vehicle.type.${check.vehicleType}`), view.circumstances)}</p>
    </div></header>
    ${answer(view)}
    ${readings(words, view.tires)}
    <h3>${t('report.notes')}</h3>${notes(words, view)}
    <h3>${t('lines.title')}</h3><section class="lines">${view.lines.map(line)}</section>
    <footer>${sentences(t('report.method'), t('app.disclaimer'))}</footer>`;
  const roomy = body.markup.replace(/<[^>]*>|\s{2,}/g, '').length <= ROOMY_CHARACTERS;
  const page = markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${dotted(t('report.title'), vehicleName)}</title>${STYLE}</head>
    <body class="${roomy && 'roomy'}">${body}</body></html>`;
  return {
    html: page.markup,
    fileName: fileNameOf(words, vehicleName, check.date),
    paper: countryOf(check.country).paper,
  };
}
