import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../theme/colors';

/** Escapes `text` for element content and for quoted attribute values. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a paragraph of escaped `text`, or nothing when `text` is empty. */
export function renderParagraph(className: 'details' | 'note', text: string | undefined): string {
  return text ? `<p class="${className}" dir="auto">${escapeHtml(text)}</p>` : '';
}

function renderColorVariables({ background, surface, text, textMuted, border, accent }: Colors): string {
  const variables = Object.entries({ background, surface, text, textMuted, border, accent });
  return `:root { ${variables.map(([name, color]) => `--${name}: ${color};`).join(' ')} }`;
}

/** Returns a complete page that loads no script, font or remote resource. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Fondly</title>
<style>
${renderColorVariables(LIGHT_COLORS)}
@media (prefers-color-scheme: dark) { ${renderColorVariables(DARK_COLORS)} }
body { max-width: 44rem; margin: 0 auto; padding: 1.5rem 1.25rem; font: 1rem/1.5 system-ui, sans-serif; }
body { background: var(--background); color: var(--text); overflow-wrap: anywhere; }
a { color: var(--accent); font-weight: 600; }
nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.25rem; }
h2 { margin: 2rem 0 0.75rem; }
h3, p { margin: 0; }
article { margin-bottom: 0.75rem; padding: 1rem; border: 1px solid var(--border); border-radius: 1rem; }
article { background: var(--surface); break-inside: avoid; }
.details { color: var(--textMuted); font-size: 0.875rem; }
.note { margin-top: 0.5rem; white-space: pre-wrap; }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 0.5rem; margin-top: 0.75rem; }
.photos img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; border-radius: 0.5rem; }
</style>
</head>
<body>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</body>
</html>
`;
}
