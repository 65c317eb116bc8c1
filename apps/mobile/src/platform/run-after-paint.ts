/** Calls `callback` once the next frame has been drawn. The returned function cancels that. */
export function runAfterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frameId = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
  };
}
