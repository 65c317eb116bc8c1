const ENTITIES_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` interpolates without escaping. Construct it only from trusted source text. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** `false`, null and undefined render as nothing, so that `condition && html` works. */
export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES_BY_CHARACTER[character] ?? '');
}

/** Template tag that escapes every interpolated string, for element text and quoted attributes. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return new Html(
    literals.reduce(
      (markup, literal, index) => markup + renderContent(contents[index - 1]) + literal,
    ),
  );
}
