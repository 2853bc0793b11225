import { escapeText } from '../world/text';

export const HTML = 'text/html; charset=utf-8';

const STYLE = `
  :root { color-scheme: light dark; --ground: #f8fafc; --card: #fff; --ink: #0f172a;
    --soft: #475569; --line: #e2e8f0; --accent: #0369a1; --tint: #e0f2fe }
  @media (prefers-color-scheme: dark) { :root { --ground: #0f172a; --card: #1e293b; --ink: #f8fafc;
    --soft: #cbd5e1; --line: #334155; --accent: #7dd3fc; --tint: #0c3a57 } }
  * { box-sizing: border-box }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; padding: 24px 20px;
    background: var(--ground); color: var(--ink); font: 16px/1.45 system-ui, sans-serif }
  main { width: 100%; max-width: 420px; overflow-wrap: anywhere }
  h1 { margin: 16px 0 8px; font-size: 30px; line-height: 1.1; font-weight: 900; letter-spacing: -1px }
  p { margin: 0 0 20px; color: var(--soft); white-space: pre-line }
  .badge { padding: 6px 12px; border-radius: 99px; background: var(--tint); color: var(--accent);
    font-size: 12px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase }
  button, blockquote { width: 100%; margin: 0 0 10px; padding: 14px 16px; border-radius: 22px;
    border: 1px solid var(--line); background: var(--card); color: inherit; font: inherit }
  blockquote { white-space: pre-wrap }
  button { display: flex; align-items: center; gap: 14px; text-align: start; cursor: pointer }
  button:hover, button:active { border-color: var(--accent); background: var(--tint) }
  button img { flex: none; border-radius: 16px }
  button b, button small { display: block }
  small { color: var(--soft); font-size: 14px }
  .cancel { justify-content: center; border-color: transparent; background: none; font-weight: 700 }
`;

/** `content` is markup: escape any text that goes into it. */
export const page = (title: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeText(title)}</title>
<style>${STYLE}</style>
<main><span class="badge">Stand-in network</span><h1>${escapeText(title)}</h1>${content}</main>
</html>`;

export function noticePage(title: string, notice: string, quotations: (string | undefined)[] = []) {
  const blocks = quotations.map(
    (text) => text && `<blockquote dir="auto">${escapeText(text)}</blockquote>`,
  );
  return page(title, `<p>${escapeText(notice)}</p>${blocks.join('')}`);
}
