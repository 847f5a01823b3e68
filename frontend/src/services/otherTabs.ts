/** Calls `onChange` when another tab has written to storage. A phone has only the one app. */
export const watchOtherTabs: (onChange: () => void) => () => void = () => () => undefined;
