export const phone = { width: 390, height: 844 };
export const phoneSideways = { width: 844, height: 390 };
export const tablet = { width: 1180, height: 820 };
export const desktop = { width: 1600, height: 900 };
