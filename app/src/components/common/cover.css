/* What is covered keeps its layout and scrolling, but is not styled, painted or reached by the Tab key. */

.screen {
  flex: 1 1 0;
  contain: strict;
}

/* Contained, so that a change within it lays out nothing around it. */
.screen-content {
  position: absolute;
  width: 100%;
  height: 100%;
  contain: strict;
  display: flex;
  flex-direction: column;
}

.one-of {
  flex: 1 1 auto;
  min-height: 0;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  isolation: isolate;
}

.part {
  grid-area: 1 / 1;
  display: flex;
  flex-direction: column;
}

.part.ahead,
.fills > .part {
  contain: strict;
}

/* Not a grid, which lays out its items twice. */
.fills {
  display: block;
  position: relative;
}

.fills > .part {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* The stack gives a preloaded screen no layout, which is half of the work to be done ahead. */
[style="display: none;"]:has(.screen) {
  display: flex !important;
}

.covered {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .covered {
    visibility: hidden;
  }
}

/* The stack changes these two as it covers a screen, and every element in it would be styled again to inherit them. */
@supports (content-visibility: hidden) {
  .screen-content {
    visibility: visible;
    pointer-events: auto;
  }
}
