export const keyDetail = {} as const;
