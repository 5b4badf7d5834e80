/* The colour variables are the app's tokens, set in mount.tsx. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

/* Text */

h1 {
  font-size: 32px;
  letter-spacing: -0.8px;
}
h2 {
  font-size: 17px;
}
a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
p a:hover {
  text-decoration: underline;
}
.soft {
  color: var(--soft);
}
.small {
  font-size: 13px;
}
.label {
  color: var(--soft);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.written {
  white-space: pre-wrap;
}
.written:empty {
  display: none;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* Layout */

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.tight {
  gap: 8px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
/* Large enough for a thumb, without making its row taller. */
.row > a {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  margin-block: -12px;
}
.fields {
  align-items: end;
}
.grow {
  flex: 1 1 200px;
}
.end {
  margin-left: auto;
}
.column {
  max-width: 680px;
}
.divided {
  padding-top: 14px;
  border: 0;
  border-top: 1px solid var(--line);
}
.door {
  max-width: 420px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px;
  justify-content: center;
}
.shell > main {
  max-width: 1128px;
  padding: 16px;
}
.panes {
  display: grid;
  align-items: start;
  gap: 20px;
}
.detail {
  order: -1;
  outline: none;
}
.sidebar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px;
  background: var(--rail);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 17px;
  font-weight: 700;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  width: 100%;
}
nav a {
  padding: 12px;
  border-radius: 12px;
  color: var(--soft);
}
nav a:hover {
  background: var(--card);
}
nav a[aria-current] {
  background: var(--hover);
  color: var(--ink);
}

@media (width >= 1024px) {
  .shell {
    display: grid;
    grid-template-columns: 248px 1fr;
  }
  .shell > main {
    padding: 24px;
  }
  .sidebar {
    position: sticky;
    top: 0;
    height: 100dvh;
    flex-flow: column;
    align-items: stretch;
    padding-top: 30px;
    border-right: 1px solid var(--line);
  }
  nav {
    flex: 1;
    flex-flow: column;
    margin-top: 10px;
  }
  .panes {
    grid-template-columns: 320px 1fr;
  }
  .detail {
    order: 0;
  }
}

/* Controls */

button,
input,
select {
  min-height: 44px;
  border: 1px solid var(--line);
  color: var(--ink);
  font: inherit;
}
input,
select {
  padding: 0 12px;
  border-radius: 12px;
  background: var(--page);
  font-size: 16px;
  font-weight: 400;
}
label {
  display: grid;
  gap: 6px;
  color: var(--soft);
  font-size: 13px;
  font-weight: 600;
}
button {
  padding: 0 22px;
  border-radius: 22px;
  background: var(--hover);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button:is(:active, :disabled) {
  opacity: 0.6;
}
button.chip {
  padding: 0 14px;
  font-size: 13px;
}
button:is(.main, [aria-pressed='true']) {
  border-color: transparent;
  background: var(--accent);
  color: var(--page);
}
button.danger,
.problem {
  border: 1px solid color-mix(in srgb, var(--bad) 40%, transparent);
  background: color-mix(in srgb, var(--bad) 10%, var(--page));
}
button.danger {
  color: var(--bad);
}
button.plain {
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--link);
  font-size: 13px;
}
summary {
  padding: 12px 0;
  color: var(--link);
  font-weight: 600;
  cursor: pointer;
}

/* Parts */

.mark .wire {
  fill: none;
  stroke: var(--link);
  stroke-width: 2.5;
  stroke-linecap: round;
}
.mark .bird {
  fill: var(--orange);
  fill-rule: evenodd;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.summary {
  display: grid;
  gap: 8px;
  color: inherit;
  font-weight: 400;
}
.summary:hover {
  background: var(--raised);
}
.summary[aria-current='true'] {
  border-color: var(--accent);
}
.tag {
  padding: 2px 8px;
  border: 1px solid color-mix(in srgb, currentcolor 40%, transparent);
  border-radius: 12px;
  font-size: 10px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.blank {
  padding: 40px 24px;
  border: 1px dashed var(--line);
  border-radius: 16px;
  color: var(--soft);
  text-align: center;
}
.problem {
  padding: 11px 14px;
  border-radius: 12px;
}
.context {
  padding-left: 14px;
  border-left: 2px solid var(--line);
}
.reported {
  padding: 14px;
  border-radius: 12px;
  background: var(--hover);
}
.reported :is(img, video, audio) {
  display: block;
  max-width: 100%;
  max-height: 420px;
  border-radius: 12px;
}
.lines {
  display: grid;
  gap: 12px;
  list-style: none;
}
.lines li {
  display: grid;
  gap: 4px;
}
.lines li + li {
  padding-top: 12px;
  border-top: 1px solid var(--line);
}
