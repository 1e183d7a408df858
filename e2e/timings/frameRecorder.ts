// Both functions run in the page.

/** Records the last input event, and the end and the changed nodes of each later frame. */
export const installFrameRecorder = () => {
  for (const type of ["click", "input"]) {
    const startRecording = () => (window.recording = { startMs: performance.now(), frames: [] });
    window.addEventListener(type, startRecording, { capture: true });
  }

  new MutationObserver((mutations) => {
    const recordFrame = () =>
      window.recording?.frames.push({ endMs: performance.now(), mutations });
    requestAnimationFrame(() => scheduler.postTask(recordFrame, { priority: "user-blocking" }));
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["value", "aria-checked", "aria-selected", "d"],
  });
};

/**
 * Waits until no frame has changed for `quietPeriodMs`. Resolves to the time from the input event to
 * the end of the last frame that changed anything on the display.
 */
export const readDurationMs = async (quietPeriodMs) => {
  const { startMs, frames } = window.recording;
  let frameCount;
  do {
    frameCount = frames.length;
    await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    await scheduler.postTask(() => undefined, { priority: "background" });
  } while (frames.length > frameCount);

  const endMsByElement = new Map(
    frames.flatMap(({ endMs, mutations }) =>
      mutations
        .flatMap(({ type, target, addedNodes }) =>
          type === "childList" ? [...addedNodes] : target,
        )
        .map((node) => (node instanceof Element ? node : node.parentElement))
        .filter((element) => element?.checkVisibility({ opacityProperty: true }))
        .map((element) => [element, endMs]),
    ),
  ).set(document.body, frames[0].endMs);

  const intersections = await new Promise((resolve) => {
    const observer = new IntersectionObserver((entries) => {
      observer.disconnect();
      resolve(entries);
    });
    for (const element of endMsByElement.keys()) observer.observe(element);
  });
  const displayedEndsMs = intersections
    .filter(({ intersectionRatio }) => intersectionRatio > 0)
    .map(({ target }) => endMsByElement.get(target));

  return Math.max(...displayedEndsMs) - startMs;
};
