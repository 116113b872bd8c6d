/*
 * On a phone, a covered screen keeps its layout. The web stack sets display: none, so a FlashList
 * there would measure each row as 0 high, render all of them and fetch page after page.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
