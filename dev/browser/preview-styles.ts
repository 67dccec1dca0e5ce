const PREVIEW_STYLES = `
  /* The stack hides covered screens with display: none. FlashList then measures every row as 0 high
     and renders all of them, which blocks the page for a large library. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }

  /* A browser scrolls an overflow: hidden container to reveal a focused field, displacing the sheet. */
  [role='dialog'] > div { overflow: clip !important; }
`;

/** Corrects layout that behaves differently in a browser than on a phone. */
export function installPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_STYLES;
  document.head.append(style);
}
