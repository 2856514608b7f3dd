export const keyBrowser = {} as const;
