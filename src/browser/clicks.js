// A phone's press follows its target, so nothing has to wait for it.
export const afterClick = (action) => action();
