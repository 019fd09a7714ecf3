// A phone's lists draw their rows by themselves.
export const keepListsDrawing = () => {};
