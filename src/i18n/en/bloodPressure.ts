export const bloodPressure = {} as const;
