html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
}

/* React Native's defaults. `:where` has no specificity, so any Tailwind class overrides them. */
:where(.bare-view, .bare-text, .bare-button) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
}

:where(.bare-text) {
  font: 14px sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}

:where(.bare-text .bare-text) {
  position: static;
  white-space: inherit;
  unicode-bidi: normal;
}

:where(.bare-line, .bare-lines) {
  max-width: 100%;
  text-overflow: ellipsis;
}

:where(.bare-line) {
  overflow: hidden;
  white-space: nowrap;
  overflow-wrap: normal;
}

:where(.bare-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
}

:where(.bare-view, .bare-button) {
  z-index: 0;
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.bare-button) {
  background: none;
  touch-action: manipulation;
}

:where(.bare-button:enabled) {
  cursor: pointer;
}

:where(.bare-scroll-x) {
  flex: 1 1 auto;
  flex-direction: row;
  overflow: auto hidden;
}

:where(.bare-scroll-y) {
  flex: 1 1 auto;
  overflow: hidden auto;
}
