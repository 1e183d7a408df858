/** In points. About one row beyond the viewport, because an input can render every drawn row. */
export const LIST_DRAW_DISTANCE = 120;
