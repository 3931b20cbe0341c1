import type { Picture } from '../../ui/shapes';

/** Markup that is already safe. Any plain string put into it is escaped. */
export interface Html {
  markup: string;
}

type Part = Html | string | number | null | undefined | false | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === null || part === undefined || part === false) return '';
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function markup(template: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: template.map((text, index) => text + render(parts[index])).join('') };
}

export function svg({ width, height, shapes }: Picture): Html {
  const attribute = ([name, value]: [string, string | number]) =>
    markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`;
  const paths = shapes.map((shape) => markup`<path${Object.entries(shape).map(attribute)}/>`);
  return markup`<svg viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}
