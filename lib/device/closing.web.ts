/** Has the browser ask before the page is closed or reloaded. */
export function askBeforeClosing(wouldLoseSomething: () => boolean): void {
  window.addEventListener('beforeunload', (event) => {
    if (wouldLoseSomething()) event.preventDefault();
  });
}
