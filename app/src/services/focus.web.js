export const revealControl = (element) => element.querySelector("[tabindex], input").focus();

export const focusDialogInput = () =>
  setTimeout(() => [...document.querySelectorAll("[aria-modal] input")].at(-1)?.focus(), 50);
