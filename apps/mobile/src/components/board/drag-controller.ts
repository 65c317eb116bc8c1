import { createContext, createRef } from 'react';
import { Animated, type ScrollView, type View } from 'react-native';

import type { OrderSummary } from '../../storage/order-summary';
import { containsPoint, type Frame, getAutoScrollStep, type Point } from './drag-geometry';

export type BoardSlot = Pick<OrderSummary, 'technicianId' | 'scheduledDate'>;

/** What is drawn over the board during a drag. */
export interface DragState {
  summary: OrderSummary;
  /** The cell under the pointer, relative to the scrolled content. */
  targetFrame?: Frame;
}

interface DragListeners {
  onChange: (state: DragState | null) => void;
  onDrop: (summary: OrderSummary, slot: BoardSlot) => void;
}

interface DropTarget {
  slot: BoardSlot;
  frame: Frame;
}

function measureFrame(view: View): Promise<Frame> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** Tracks a dragged card outside React, so that pointer movement does not re-render the board. */
export class DragController {
  readonly viewportRef = createRef<View>();
  readonly scrollViewRef = createRef<ScrollView>();
  /** Relative to the viewport. */
  readonly pointerPosition = new Animated.ValueXY();

  private readonly listeners: DragListeners;
  private readonly slotsByView = new Map<View, BoardSlot>();
  private viewport: Frame = { x: 0, y: 0, width: 0, height: 0 };
  private scrollOffset = 0;
  private targets: DropTarget[] = [];
  private drag: { summary: OrderSummary; pointer: Point; target?: DropTarget } | null = null;

  constructor(listeners: DragListeners) {
    this.listeners = listeners;
  }

  /** Returns the function that unregisters `view`. */
  registerTarget(view: View, slot: BoardSlot): () => void {
    this.slotsByView.set(view, slot);
    return () => this.slotsByView.delete(view);
  }

  /** Called at pointer down, so that the frames are known by the time the drag starts. */
  async measureTargets(): Promise<void> {
    if (!this.viewportRef.current) return;
    const [viewport, targets] = await Promise.all([
      measureFrame(this.viewportRef.current),
      Promise.all(
        [...this.slotsByView].map(async ([view, slot]) => ({
          slot,
          frame: await measureFrame(view),
        })),
      ),
    ]);
    this.viewport = viewport;
    this.targets = targets.map(({ slot, frame }) => ({
      slot,
      frame: { ...frame, ...this.convertToContentPoint(frame) },
    }));
  }

  setScrollOffset(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
    // Each scroll step schedules the next, for as long as the pointer rests near an edge.
    if (this.drag) this.moveDrag(this.drag.pointer);
  }

  startDrag(summary: OrderSummary, pointer: Point): void {
    this.drag = { summary, pointer };
    this.listeners.onChange({ summary });
    this.moveDrag(pointer);
  }

  /** `pointer` is relative to the window. */
  moveDrag(pointer: Point): void {
    const { drag, viewport } = this;
    if (!drag) return;
    this.pointerPosition.setValue({ x: pointer.x - viewport.x, y: pointer.y - viewport.y });

    const contentPoint = this.convertToContentPoint(pointer);
    const target = containsPoint(viewport, pointer)
      ? this.targets.find(({ frame }) => containsPoint(frame, contentPoint))
      : undefined;
    this.drag = { ...drag, pointer, target };
    if (target !== drag.target) {
      this.listeners.onChange({ summary: drag.summary, targetFrame: target?.frame });
    }

    const step = getAutoScrollStep(viewport, pointer.y);
    if (step !== 0) {
      this.scrollViewRef.current?.scrollTo({ y: this.scrollOffset + step, animated: false });
    }
  }

  endDrag(isDropped: boolean): void {
    const { drag } = this;
    this.drag = null;
    this.listeners.onChange(null);
    if (isDropped && drag?.target) this.listeners.onDrop(drag.summary, drag.target.slot);
  }

  private convertToContentPoint({ x, y }: Point): Point {
    return { x: x - this.viewport.x, y: y - this.viewport.y + this.scrollOffset };
  }
}

export const DragContext = createContext<DragController | null>(null);
