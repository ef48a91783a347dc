/* React Native's defaults for primitives.web.js. :where() lets every style of a component win over them. */

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.box, .text, .glyph) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(button) {
  text-align: start;
}

:where(.scroller) {
  position: relative;
  flex: 1 1 auto;
  overflow: hidden auto;
}

.line {
  flex: 1;
  align-self: stretch;
  min-width: 0;
}

/* Contained and not a flex item, so that a key lays out nothing around it. */
.line > input {
  display: block;
  width: 100%;
  height: 100%;
  contain: size layout;
  text-overflow: ellipsis;
}

:where(.press-target) {
  margin: 0;
  padding: 0;
  appearance: none;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

/* A tint, as fading a button lays out everything around it again. */
:where(.press-target:active:not(:disabled)) {
  background-image: linear-gradient(rgb(0 25 60 / 15%) 0 0);
  border-radius: 8px;
}

:where(.press-target:disabled) {
  cursor: default;
}

:where(.text) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  min-width: 0;
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
  overflow-y: visible;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

:where(.text > .text) {
  white-space: inherit;
}

:where(.glyph) {
  font-family: Ionicons;
  -webkit-user-select: none;
  user-select: none;
}
