import { escape } from 'es-toolkit/string';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | false | null | Content[];

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.source : escape(String(content));
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: String.raw({ raw: strings }, ...contents.map(renderContent)) };
}
