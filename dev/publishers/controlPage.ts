import { OUTLETS } from './outlets';

/** The page at /publishers. Each form posts its filled fields as JSON, as the typed controls do. */
export function controlPage(base: string, down: boolean): string {
  const outlets = Object.entries(OUTLETS);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Wrenwire dev publishers</title>
<style>
  :root { color-scheme: dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  h2 { font-size: 1.1rem; margin: 2rem 0 .5rem }
  form, label { display: grid; gap: .5rem }
  input, select, button { font: inherit; min-height: 44px; padding: 0 .75rem; box-sizing: border-box }
  output { display: block; position: sticky; top: 0; padding: .75rem; background: #1d2b44; border-radius: .5rem }
</style>
<h1>Dev publishers</h1>
<output>The outlets are ${down ? 'down' : 'up'}.</output>
<h2>Breaking news</h2>
<form action="${base}/break" data-done="Five outlets carry the story.">
  <label>Town <input name="town" placeholder="Bristol"></label>
  <button>Break a story</button>
</form>
<h2>One article</h2>
<form action="${base}/articles" data-done="The article is published.">
  <label>Headline <input name="title" required></label>
  <label>Town <input name="town"></label>
  <label>Outlet <select name="outlet">${outlets.map(([id, { name }]) => `<option value="${id}">${name}`).join('')}</select></label>
  <button>Publish</button>
</form>
<h2>Outage</h2>
<form action="${base}/outage">
  <button value='{"down":true}' data-done="The outlets are down.">Take every outlet down</button>
  <button value='{"down":false}' data-done="The outlets are up.">Bring them back</button>
</form>
<h2>Feeds</h2>
<ul>${outlets.map(([id, { name, format }]) => `<li><a href="${base}/feeds/${id}">${name}</a> (${format})`).join('')}</ul>
<script>
  const output = document.querySelector('output');
  addEventListener('submit', async (event) => {
    event.preventDefault();
    const { target: form, submitter: button } = event;
    const body = button.value || JSON.stringify(Object.fromEntries([...new FormData(form)].filter(([, value]) => value)));
    output.value = 'Reading the news…';
    try {
      const response = await fetch(form.action, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
      output.value = response.ok ? (button.dataset.done ?? form.dataset.done) : await response.text();
    } catch {
      output.value = 'The stand-ins are not running.';
    }
  });
</script>
</html>`;
}
