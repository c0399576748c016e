/* React Native's defaults. `:where` has no specificity, so any Tailwind class overrides them. */
:where(.bare-text, .bare-button) {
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

:where(.bare-button) {
  z-index: 0;
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  background: none;
  touch-action: manipulation;
}

:where(.bare-button:enabled) {
  cursor: pointer;
}
