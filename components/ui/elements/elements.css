/* React Native's defaults. `:where` gives them no weight, so any Tailwind class wins. */
:where(.box) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  z-index: 0;
}

:where(.box, .words, .glyph) {
  position: relative;
}

:where(.control:not(:disabled)) {
  cursor: pointer;
  touch-action: manipulation;
}

:where(.words) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
  overflow-wrap: normal;
}

:where(.few-lines) {
  display: -webkit-box;
  overflow: clip;
  -webkit-box-orient: vertical;
}

:where(.words > .words) {
  white-space: inherit;
}

[data-ornament]::before {
  content: attr(data-ornament);
}

.glyph {
  width: 1em;
  height: 1em;
  font-family: Icons;
  line-height: 1;
  user-select: none;
}

.fill-image {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  /* So that its parent need not clip it, which costs at every repaint. */
  border-radius: inherit;
}

.pass-self,
.pass-all {
  pointer-events: none !important;
}

.pass-self > * {
  pointer-events: auto;
}
