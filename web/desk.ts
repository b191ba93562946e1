import type { Desk, Unsubscribe } from '../src/services';

export function listen<Name extends keyof DocumentEventMap>(
  view: unknown,
  name: Name,
  listener: (event: DocumentEventMap[Name]) => void,
): Unsubscribe {
  const controller = new AbortController();
  // Text fields stop their keys from bubbling.
  (view as Document).addEventListener(name, listener, { capture: true, passive: false, signal: controller.signal });
  return () => controller.abort();
}

export const desk: Desk = {
  commandKey: /Mac|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl',
  onKey: (listener) =>
    listen(document, 'keydown', (event) => {
      const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      const press = { key: event.key, command: event.metaKey || event.ctrlKey, shift: event.shiftKey, typing };
      if (!event.altKey && !event.isComposing && listener(press)) event.preventDefault();
    }),
  onWheel: (view, listener) =>
    listen(view, 'wheel', (event) => {
      event.preventDefault();
      const [deltaX, deltaY] = event.shiftKey ? [event.deltaX + event.deltaY, 0] : [event.deltaX, event.deltaY];
      const x = event.clientX - (view as HTMLElement).getBoundingClientRect().left;
      listener({ x, deltaX, deltaY, zoom: event.ctrlKey || event.metaKey });
    }),
  onRightClick: (view, listener) =>
    listen(view, 'contextmenu', (event) => {
      event.preventDefault();
      // A long press raises this event too, and has its own handler.
      if (event.pointerType !== 'touch') listener({ x: event.clientX, y: event.clientY });
    }),
  setTooltip: (view, text) => void ((view as HTMLElement).title = text),
  holdFocus(view) {
    const before = document.activeElement as HTMLElement | null;
    const unsubscribe = listen(document, 'keydown', (event) => {
      if (event.key === 'Tab') event.preventDefault();
      (view as HTMLElement).focus();
    });
    (view as HTMLElement).focus();
    return () => {
      unsubscribe();
      // A sheet that opened meanwhile keeps the focus that it took.
      if ([view, document.body].includes(document.activeElement)) before?.focus();
    };
  },
};
