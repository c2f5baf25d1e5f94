@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

:root {
  color-scheme: light dark;
}

* {
  font-family: Roboto, sans-serif !important;
  scrollbar-width: none;
}

body {
  margin: 0;
  background: light-dark(#dfe8eb, #1c2b2f);
}

/* The app, and each Modal portal that react-native-web appends to the body. The transform makes
   their fixed descendants relative to the frame. */
body > div:has(*) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
  transform: translateZ(0);
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The picker stand-ins: a transparent input above the app's own tile. */
.picker-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  opacity: 0;
  cursor: pointer;
}

div:has(> .picker-input:focus-visible) {
  outline: 2px solid Highlight;
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  body > div:has(*) {
    inset: 0 auto 0 calc(50% - 330px);
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: auto 0;
    border-radius: 32px;
  }

  #app {
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }

  #panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 100px);
    display: grid;
    gap: 12px;
    width: 230px;
    font-size: 14px;
    transform: translateY(-50%);
  }

  #panel h2 {
    margin: 0;
  }

  #panel label {
    display: grid;
    gap: 4px;
  }

  #panel :is(button, select) {
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: Canvas;
    font-size: inherit;
  }
}
