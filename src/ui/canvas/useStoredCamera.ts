import { isEqual, pick } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { cursorNames, rulerHeight, type Stage } from '../../domain/scene/scene';
import { activeTab, type TabView } from '../../domain/session/model';
import { zoomRange } from '../../domain/session/view';
import { rangeOf, viewportOf, type Viewport } from '../../domain/viewport/viewport';
import { windowAround } from '../../domain/viewport/window';
import { scrollStride, wavesOf } from '../../state/waves/waves';
import { extentOf } from '../../trace/time';
import { useApp, useWorkspace } from '../context';
import { useCamera, type Camera } from './useCamera';

/** A camera that writes the tab's view when it settles, follows it when others write it, and asks for what it sees. */
export function useStoredCamera(stage: Stage): Camera {
  const workspace = useWorkspace();
  const { store, trace, setView } = workspace;
  const waves = wavesOf(useApp(), workspace);
  const writing = useRef(false);

  const look = useCallback(
    (viewport: Viewport, scrollY: number) =>
      waves.setState({ sight: { viewport, scrollY, width: stage.width, height: stage.height - rulerHeight } }),
    [waves, stage],
  );

  const write = useCallback(
    (viewport: Viewport, scrollY: number) => {
      const { start, end } = rangeOf(viewport, extentOf(trace));
      look(viewport, scrollY);
      writing.current = true;
      setView({ zoomStart: start, zoomEnd: end, scrollY });
      writing.current = false;
    },
    [trace, look, setView],
  );

  const camera = useCamera(stage, write);
  const { frame, bounds, cursors, flyTo, scrollTo, landed } = camera;

  useEffect(() => {
    function follow(view: TabView, before?: TabView): void {
      if (writing.current || view === before) return;
      cursors.set(pick(view, cursorNames));
      const range = zoomRange(view);
      if (!before || !isEqual(range, zoomRange(before))) scheduleOnUI(flyTo, viewportOf(range, bounds));
      if (view.scrollY !== before?.scrollY) scheduleOnUI(scrollTo, view.scrollY);
    }
    // The limits have changed, with the canvas's size or its rows.
    follow(activeTab(store.getState().session).view);
    return store.subscribe((now, before) => follow(activeTab(now.session).view, activeTab(before.session).view));
  }, [store, bounds, cursors, flyTo, scrollTo]);

  // Few frames need other data than the one before: those that cross a tile or a stride, or end a flight.
  useAnimatedReaction(
    () => {
      const { viewport, scrollY, width, height } = frame.get();
      const { t0, t1 } = windowAround(viewport, width);
      return [t0, t1, width, height, Math.floor(scrollY / scrollStride), landed.get()].join();
    },
    (need, before) => need !== before && scheduleOnRN(look, frame.get().viewport, frame.get().scrollY),
  );

  return camera;
}
