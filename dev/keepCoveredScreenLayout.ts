// A phone keeps the layout of a covered screen. In a browser the stack sets `display: none`,
// so FlashList measures every card as 0 high and mounts all of them.
const style = document.createElement('style');
style.textContent = `
  div[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
document.head.append(style);
