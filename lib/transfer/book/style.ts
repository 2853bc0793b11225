import { markup } from './html';

export const STYLE = markup`
:root {
  color-scheme: light dark;
  --page: #f8fafc; --card: #fff; --line: #e2e8f0; --ink: #111827; --muted: #566478;
  --accent: #0271b3; --tint: #e6f4fe; --bright: #0ea5e9;
  --serif: "Iowan Old Style", Charter, "Bitstream Charter", "Sitka Text", Cambria, Georgia, serif;
}
@media screen and (prefers-color-scheme: dark) {
  :root { --page: #0f172a; --card: #151f34; --line: #273449; --ink: #e2e8f0; --muted: #9fadc1; --accent: #38bdf8; --tint: #10304b; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
[hidden] { display: none !important; }
body { max-width: 46rem; margin: auto; padding: 1.5rem 1rem 3rem; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
body > footer { margin-top: 3rem; text-align: center; }
a, b { color: var(--accent); }
b { display: inline-block; }
small { color: var(--muted); font: 500 0.8125rem/1.4 system-ui, sans-serif; }
h1, h2, h3 { font-family: var(--serif); line-height: 1.15; letter-spacing: -0.015em; }

.turns { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.5rem; }
.turns a, button { padding: 0.75rem 1.125rem; border: 0; border-radius: 1rem; background: var(--tint); color: var(--accent); font: 700 0.875rem/1.25rem system-ui, sans-serif; text-decoration: none; cursor: pointer; }
.running { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 1rem; }
.running h1 { font-size: 1.25rem; }
.running small { margin-inline-start: 0.25rem; letter-spacing: 0; white-space: nowrap; }

main > h2 { margin: 3rem 0 1.5rem; padding-bottom: 0.625rem; border-bottom: 2px solid var(--ink); font-size: 2.125rem; scroll-margin: 1.5rem; }
.day { display: grid; grid-template-columns: 4rem minmax(0, 1fr); }
.day h3 { position: sticky; top: 0; align-self: start; padding: 1rem 0; font-size: 1.875rem; }
.day h3 small { display: block; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
article { margin-bottom: 1.25rem; scroll-margin: 1.5rem; }
article p { white-space: pre-wrap; }
article:target .post { outline: 2px solid var(--bright); }
.post, blockquote { padding: 1rem; border: 1px solid var(--line); border-radius: 1.5rem; background: var(--card); }
blockquote { padding: 0.75rem; border-radius: 1rem; font-size: 0.9375rem; }
:is(.post, blockquote, details) > * + * { margin-top: 0.75rem; }
article header { display: flex; align-items: center; gap: 0.75rem; line-height: 1.3; }
article header small { display: block; }
article header a { color: inherit; text-decoration-color: var(--line); }
.avatar { display: grid; flex: none; place-items: center; width: 2.75em; height: 2.75em; border-radius: 42%; background: var(--tint); color: var(--accent); font-weight: 800; text-transform: uppercase; }
.pictures { display: flex; flex-wrap: wrap; gap: 0.375rem; }
.pictures a { position: relative; }
.pictures img { display: block; max-width: 100%; max-height: 26rem; border-radius: 1rem; }
.pictures > :not(:only-child) { width: calc(50% - 0.1875rem); }
.pictures > :not(:only-child) img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
.pictures small { position: absolute; bottom: 0.5rem; left: 0.5rem; padding: 0.125rem 0.5rem; border-radius: 0.5rem; background: var(--card); color: var(--ink); }
.absent, summary { padding: 0.75rem; border: 1px dashed var(--muted); border-radius: 1rem; color: var(--muted); font-size: 0.8125rem; }
.chips { display: flex; flex-wrap: wrap; gap: 0.375rem; list-style: none; }
.chips li { padding: 0.125rem 0.625rem; border-radius: 0.75rem; background: var(--tint); color: var(--accent); font-size: 0.8125rem; font-weight: 700; }
.note { margin-inline-start: 2.3rem; padding-block: 0.875rem 0.125rem; padding-inline: 1rem; border-inline-start: 2px solid var(--bright); }
.note p { font: 1.125rem/1.5 var(--serif); }
.note .pictures { margin-bottom: 0.375rem; }

.cover { display: grid; gap: 0.875rem; padding: 3.5rem 0 3rem; text-align: center; }
.cover small { color: var(--accent); font-size: 1rem; font-weight: 700; }
.cover h1 { font-size: clamp(2.25rem, 8vw, 3.5rem); text-wrap: balance; }
.cover p { margin-bottom: 0.5rem; color: var(--muted); }
form { display: flex; flex-wrap: wrap; gap: 0.5rem; margin-bottom: 1.5rem; }
input, select { flex: 1 1 11rem; min-width: 0; height: 3.25rem; padding: 0 1rem; border: 1px solid var(--line); border-radius: 1.125rem; background: var(--card); color: inherit; font: inherit; }
input { flex: 4 1 16rem; }
select { padding-inline-end: 2.5rem; appearance: none; background: conic-gradient(from -45deg at bottom, var(--muted) 90deg, transparent 0) right 1.125rem center / 12px 6px no-repeat var(--card); }
::placeholder { color: var(--muted); }
.year { margin-top: 2rem; break-inside: avoid; }
.year div { display: grid; grid-template-columns: repeat(6, 1fr); gap: 0.375rem; margin-top: 0.75rem; }
.year div > * { min-height: 4rem; padding: 0.5rem 0.75rem; border: 1px solid var(--line); border-radius: 0.875rem; color: var(--muted); font-size: 0.875rem; }
.year div > a { background: linear-gradient(to top, var(--tint) var(--share), var(--card) 0); color: var(--accent); font-weight: 700; text-decoration: none; }
.year div > span { border-style: dashed; }
.year small { display: block; color: var(--ink); font-size: 1rem; font-weight: 700; }
.year a:hover, #results a:hover { border-color: var(--bright); }
#results { display: grid; gap: 0.5rem; }
#results ol { display: grid; gap: 0.5rem; list-style: none; }
#results a { display: block; padding: 0.75rem 1rem; border: 1px solid var(--line); border-radius: 1.125rem; background: var(--card); color: inherit; text-decoration: none; }
#results strong { font-size: 0.875rem; }
#results span { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 3; }
#results p { color: var(--muted); text-align: center; }

@media screen and (max-width: 34rem) {
  .day { display: block; }
  .day h3 { position: static; padding: 0.25rem 0.25rem 0.625rem; font-size: 1.5rem; }
  .day h3 small { display: inline; }
  .year div { grid-template-columns: repeat(4, 1fr); }
  .year div > * { padding-inline: 0.625rem 0; }
}

@page { margin: 16mm 18mm; @bottom-center { content: counter(page); font: 8pt system-ui, sans-serif; } }
@media print {
  :root { color-scheme: light; font-size: 10pt; --page: #fff; --line: #cbd5e1; }
  body { max-width: none; padding: 0; }
  .turns, form, button { display: none; }
  h2, article header { break-after: avoid; }
  main > h2 { margin: 1.75rem 0 1rem; }
  .day { display: block; padding-inline-start: 4rem; }
  .day h3 { position: static; float: left; margin-inline-start: -4rem; }
  .post, .note { break-inside: avoid; }
  article:target .post { outline: 0; }
  .pictures > :not(:only-child), .pictures > :not(:only-child) img { width: auto; aspect-ratio: auto; }
  .pictures img { max-height: 60mm; }
  .pictures > :not(:only-child) img { max-height: 42mm; }
  .avatar, .chips li, .pictures small { print-color-adjust: exact; }
}
`;
