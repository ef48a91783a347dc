/* A covered screen keeps its layout and scrolling, but is not styled, painted or reached by the Tab key. */

.screen {
  flex: 1 1 0;
  contain: strict;
}

.screen-content {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.covered {
  visibility: hidden;
  content-visibility: hidden;
}

/* Covering a screen changes these two, and every element in it would be styled again to inherit them. */
@supports (content-visibility: hidden) {
  .screen-content {
    visibility: visible;
    pointer-events: auto;
  }
}
