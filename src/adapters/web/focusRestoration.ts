/**
 * The stack hides a covered screen, which drops the keyboard focus. After Back, this returns it to
 * the most recently focused element that is visible again.
 */
export function startFocusRestoration(): void {
  let focusHistory: HTMLElement[] = [];

  document.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    focusHistory = [
      ...focusHistory.filter((element) => element.isConnected && element !== target),
      target,
    ];
  });

  function restoreFocus(): void {
    if (document.activeElement !== document.body) return;
    focusHistory
      .findLast((element) => element.offsetParent !== null)
      ?.focus({ preventScroll: true });
  }

  window.addEventListener('popstate', () => requestAnimationFrame(restoreFocus));
}
