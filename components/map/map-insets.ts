// Android throws when the insets and the padding of a fit leave the map no height.
const MIN_VISIBLE_HEIGHT = 140;

interface MapInsets {
  top: number;
  bottom: number;
}

/** Reduces the top inset first, because the map provider's logo sits above the bottom one. */
export function limitInsets({ top, bottom }: MapInsets, mapHeight: number): MapInsets {
  const availableHeight = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const limitedBottom = Math.min(bottom, availableHeight);

  return { top: Math.min(top, availableHeight - limitedBottom), bottom: limitedBottom };
}
