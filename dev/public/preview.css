html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  overflow: hidden;
  color-scheme: dark;
  background: #1a1d22;
}

#root {
  display: flex;
  flex: 1;
  min-width: 0;
  background: #0d0d0d;
  /* Keeps the app's fixed-position overlays inside the frame. */
  contain: paint;
}

/* A phone-size window shows only the app, or at /#panel only the panel. */
#panel {
  display: none;
  box-sizing: border-box;
  overflow-y: auto;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #eaeaea;
  accent-color: #00e5ff;
}

@media (width < 800px) {
  #panel:target {
    display: block;
    position: fixed;
    inset: 0;
    padding: 16px;
    background: #1a1d22;
  }
}

@media (width >= 800px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 48px;
  }

  #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 24px;
    box-shadow:
      0 0 0 6px #000,
      0 0 0 7px #3a4048,
      0 24px 64px #000a;
  }

  #panel {
    display: block;
    width: 320px;
    max-height: 100%;
    padding: 16px 0;
  }

  #panel > a {
    display: none;
  }
}

#panel h1 {
  margin: 0;
  font-size: 18px;
}

#panel p {
  margin: 4px 0 0;
  color: #9ba0a6;
}

#panel p[role='alert'] {
  margin: 0 0 8px;
  color: #ff6b6b;
}

#panel > a {
  float: right;
  color: #00e5ff;
}

#panel fieldset {
  min-width: 0;
  margin: 16px 0 0;
  padding: 4px 16px 8px;
  border: 1px solid #343a43;
  border-radius: 12px;
}

#panel legend {
  padding: 0 4px;
  font-weight: 700;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
}

#panel select,
#panel input[type='file'] {
  width: 190px;
  font: inherit;
}

#panel select,
#panel ::file-selector-button {
  height: 30px;
  padding: 0 8px;
  border: 1px solid #343a43;
  border-radius: 8px;
  font: inherit;
  color: inherit;
  background: #0f151d;
}

/* The chosen file's name appears as the scenario instead. */
#panel ::file-selector-button {
  width: 100%;
}

#panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
}
