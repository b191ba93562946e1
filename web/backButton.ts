import type { BackButton } from '../src/services';

const depthHere = (): number => Number(history.state) || 0;

/** Keeps an entry in the page's history for each screen that Back can close. The address never changes. */
export function createBackButton(): BackButton {
  let depth = depthHere();
  return {
    expect(presses) {
      while (depth < presses) history.pushState(++depth, '');
    },
    onPress(listener) {
      function follow(): void {
        const wentBack = depthHere() < depth;
        depth = depthHere();
        // Screens that closed in other ways left their entries, since going back for them would race with the next.
        if (wentBack && !listener()) history.go(-depth - 1);
      }
      window.addEventListener('popstate', follow);
      return () => window.removeEventListener('popstate', follow);
    },
  };
}
