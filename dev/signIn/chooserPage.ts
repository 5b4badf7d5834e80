import { escapeUTF8 as escape } from 'entities';

import { SAMPLE_MODERATOR, SAMPLE_PEOPLE } from '@/dev/seed/community';
import { colors } from '@/lib/theme/tokens';

const STYLE = `
  body { margin: 0 auto; max-width: 420px; padding: 24px; background: ${colors.page}; color: ${colors.ink}; font: 15px system-ui; }
  p, small, label { color: ${colors.soft}; }
  form { display: grid; gap: 8px; margin-bottom: 24px; }
  button, input { min-height: 46px; padding: 0 14px; border: 1px solid ${colors.line}; border-radius: 12px;
    background: ${colors.card}; color: inherit; font: inherit; text-align: left; }
  button { cursor: pointer; }
  .main { background: ${colors.accent}; color: ${colors.page}; font-weight: 600; text-align: center; }`;

/** The stand-in provider's page: a new account, or one of the sample ones. It asks for no password. */
export function chooserPage(): string {
  const samples = [...SAMPLE_PEOPLE, SAMPLE_MODERATOR].map(
    ({ id, displayName, handle }) =>
      `<button name="login" value="${id}">${escape(displayName)} <small>@${handle}</small></button>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Development sign-in</title><link rel="icon" href="data:,"><style>${STYLE}</style>
<main><h1>Development sign-in</h1><p>This page stands in for your OpenID provider.</p>
<form method="post">
  <label for="login">Login name (optional; type it again to return to the account)</label>
  <input id="login" name="login" autocomplete="off" maxlength="60">
  <button class="main">Create a new account</button>
</form>
<form method="post"><p>Or use a sample account</p>${samples.join('')}</form>
<form method="post"><button name="refuse" value="1">Refuse this sign-in</button></form></main></html>`;
}
