import { pick } from 'es-toolkit';
import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import { cursorNames, rulerHeight, type Cursors, type Frame, type Stage } from '../../domain/scene/scene';
import { activeTab } from '../../domain/session/model';
import { zoomRange } from '../../domain/session/view';
import { between, panned, placeOf, viewportOf, type Bounds, type Viewport } from '../../domain/viewport/viewport';
import { layoutOf } from '../../state/waves/kinds';
import { extentOf } from '../../trace/time';
import { useTab, useWorkspace } from '../context';

/** The view as it is on screen, frame by frame. Its functions are worklets, for the UI thread. */
export interface Camera {
  stage: Stage;
  bounds: Bounds;
  frame: DerivedValue<Frame>;
  viewport: SharedValue<Viewport>;
  cursors: SharedValue<Cursors>;
  /** A cursor under a finger, which is shown in place of the stored one. */
  held: SharedValue<Partial<Cursors>>;
  /** Whether the last flight has reached its end. */
  landed: DerivedValue<boolean>;
  /** An x on the stage, in widths of the view. */
  placeAt(x: number): number;
  /** In pixels, towards later times and lower rows. */
  moveBy(x: number, y: number): void;
  /** Carries on at so many pixels a second, slows down and settles. */
  coast(axis: 'x' | 'y', velocity: number): void;
  flyTo(viewport: Viewport): void;
  scrollTo(y: number): void;
  /** Stops where it is, for a gesture to take over. That ends with `coast` or `settle`. */
  halt(): void;
  /** Halts at the end of its flight, for a gesture that must not cut a zoom short. */
  arrive(): void;
  /** Settles at once if it is coasting, and says whether it was. */
  brake(): boolean;
  settle(): void;
}

const travel = { duration: 180, easing: Easing.out(Easing.cubic) };
const deceleration = 0.996;

export function useCamera(stage: Stage, onSettle: (viewport: Viewport, scrollY: number) => void): Camera {
  const { trace, store } = useWorkspace();
  const bounds = useMemo(() => ({ ...extentOf(trace), width: stage.width }), [trace, stage]);
  const lastScroll = Math.max(0, useTab((tab) => layoutOf(tab).height) + rulerHeight - stage.height);

  const { view: opening } = activeTab(store.getState().session);
  const viewport = useSharedValue(viewportOf(zoomRange(opening), bounds));
  const scrollY = useSharedValue(clamp(opening.scrollY, 0, lastScroll));
  const cursors = useSharedValue<Cursors>(pick(opening, cursorNames));
  const held = useSharedValue<Partial<Cursors>>({});
  const frame = useDerivedValue(() => ({
    ...stage,
    viewport: viewport.get(),
    scrollY: scrollY.get(),
    cursors: { ...cursors.get(), ...held.get() },
  }));

  // Only floats can be animated, so these two drive the viewport: pixels coasted, and how far a flight has come.
  const coasted = useSharedValue(0);
  const flown = useSharedValue(0);
  const flight = useSharedValue<{ from: Viewport; to: Viewport } | null>(null);
  const landed = useDerivedValue(() => flown.get() === 1);
  const coasting = useSharedValue(false);
  useAnimatedReaction(
    () => coasted.get(),
    (now, before) => viewport.set(panned(viewport.get(), (now - (before ?? now)) / bounds.width, bounds)),
  );
  useAnimatedReaction(
    () => ({ route: flight.get(), progress: flown.get() }),
    ({ route, progress }) => route && viewport.set(between(route.from, route.to, progress)),
  );

  return useMemo(() => {
    const settle = (): void => {
      'worklet';
      coasting.set(false);
      scheduleOnRN(onSettle, flight.get()?.to ?? viewport.get(), scrollY.get());
    };
    const halt = (): void => {
      'worklet';
      flight.set(null);
      [coasted, flown, scrollY].forEach((each) => cancelAnimation(each));
    };
    return {
      halt,
      stage,
      bounds,
      frame,
      viewport,
      cursors,
      held,
      landed,
      settle,
      placeAt: (x) => {
        'worklet';
        return clamp((x - stage.left) / stage.width, 0, 1);
      },
      moveBy: (x, y) => {
        'worklet';
        viewport.set(panned(viewport.get(), x / bounds.width, bounds));
        scrollY.set(clamp(scrollY.get() + y, 0, lastScroll));
      },
      coast: (axis, velocity) => {
        'worklet';
        const toStart = coasted.get() + placeOf(viewport.get(), bounds.start) * bounds.width;
        const toEnd = coasted.get() + Math.max(0, placeOf(viewport.get(), bounds.end) - 1) * bounds.width;
        const ends: [number, number] = axis === 'x' ? [toStart, toEnd] : [0, lastScroll];
        coasting.set(true);
        (axis === 'x' ? coasted : scrollY).set(
          withDecay({ velocity, deceleration, clamp: ends }, (finished) => finished && settle()),
        );
      },
      flyTo: (to) => {
        'worklet';
        cancelAnimation(coasted);
        coasting.set(false);
        const from = viewport.get();
        // A flight to the same place would only paint one picture a dozen times.
        const moves = from.start !== to.start || from.fraction !== to.fraction || from.span !== to.span;
        flight.set(moves ? { from, to } : null);
        flown.set(0);
        flown.set(withTiming(1, travel));
      },
      scrollTo: (y) => {
        'worklet';
        scrollY.set(withTiming(clamp(y, 0, lastScroll), travel));
      },
      arrive: () => {
        'worklet';
        const route = flight.get();
        halt();
        if (route) viewport.set(route.to);
      },
      brake: () => {
        'worklet';
        if (!coasting.get()) return false;
        halt();
        settle();
        return true;
      },
    };
  }, [
    stage,
    bounds,
    lastScroll,
    onSettle,
    frame,
    viewport,
    scrollY,
    cursors,
    held,
    coasted,
    coasting,
    flight,
    flown,
    landed,
  ]);
}
