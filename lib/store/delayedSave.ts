/** Changes come in bursts. Those within this time are saved together. */
const SAVE_AFTER_MS = 200;

export function delayedSave(save: () => void): { request(): void; cancel(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveNow(): void {
    timer = undefined;
    save();
  }
  return { request: () => void (timer ??= setTimeout(saveNow, SAVE_AFTER_MS)), cancel: () => clearTimeout(timer) };
}
