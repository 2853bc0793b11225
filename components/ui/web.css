:where(.box) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words:not(.words *)) {
  position: relative;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.box, .words)[tabindex] {
  cursor: pointer;
}

.one-line,
.clamped {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.one-line {
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

/* The navigator hides a tab from screen readers, but leaves it in the way of the Tab key. */
[aria-hidden='true'] .screen {
  visibility: hidden;
}

:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: -2px;
}

.words:focus-visible {
  outline-offset: 1px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

/* A second ring, drawn over the content, shows on a picture and on the accent itself. */
.box:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px var(--accent-ink),
    inset 0 0 0 4px var(--card);
  pointer-events: none;
}

/* Tailwind's own grey is too pale, and would colour an empty field's caret too. */
:root :placeholder-shown,
:root ::placeholder {
  color: var(--muted);
}

/* A field shows its focus by its caret and its frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

textarea {
  field-sizing: content;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--rule) transparent;
}

/* Out of its frame, so that the frame's colour still shows. */
img[data-loading] {
  object-position: -100000px;
}

/* Taken out of the flow, so that a change to a row lays out nothing around the list. */
.list {
  position: absolute;
  inset: 0;
  contain: strict;
  overflow: hidden auto;
  overflow-anchor: none;
}

.list-row {
  position: absolute;
  inset: 0 0 auto;
  contain: layout style;
}

.glide {
  position: absolute;
  display: flex;
  height: 100%;
}

.swipe {
  position: relative;
  touch-action: pan-y pinch-zoom;
  user-select: none;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@keyframes appear-rising {
  from {
    opacity: 0;
    translate: 0 25px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .appear {
    animation: appear 180ms ease-out;
  }

  .appear-rising {
    animation: appear-rising 180ms ease-out;
  }

  .glide {
    transition: inset-inline-start 260ms cubic-bezier(0.3, 1.25, 0.5, 1);
  }

  .swipe {
    transition: translate 220ms ease-out;
  }
}
