export const nativeToast = undefined;
