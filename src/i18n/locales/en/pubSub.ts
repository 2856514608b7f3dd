export const pubSub = {} as const;
