.preview {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 16px;
  overflow: auto;
  color-scheme: light dark;
  color: light-dark(#1c1c1c, #f0f0f0);
  background: light-dark(#ece8ea, #232022);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, calc(100vh - 52px));
  border: 10px solid #0c0c0c;
  border-radius: 32px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}

.preview iframe.wide {
  flex: 1;
  max-width: 1200px;
}

.preview aside {
  flex: none;
  box-sizing: border-box;
  width: 340px;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: light-dark(#fff, #121212);
}

.preview h1 {
  margin: 0;
  color: light-dark(#d20236, #ff6b8b);
  font-size: 18px;
}

.preview h2 {
  margin: 18px 0 8px;
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.preview p {
  margin: 4px 0;
  color: light-dark(#595959, #b0b0b0);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.preview label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 32px;
  accent-color: #d20236;
}

.preview :is(button, select, input[type='number']) {
  min-width: 0;
  padding: 5px 10px;
  border: 1px solid light-dark(#ccc, #4a4a4a);
  border-radius: 8px;
  color: inherit;
  background: light-dark(#fff, #1e1e1e);
  font: inherit;
}

.preview :is(select, input[type='number']) {
  box-sizing: border-box;
  width: 190px;
  margin-block: 2px;
  margin-inline-start: auto;
}

.preview button {
  margin-block-end: 6px;
  margin-inline-end: 6px;
  cursor: pointer;
}

.preview button:hover {
  border-color: #d20236;
}

.preview article {
  margin-block-end: 8px;
  padding: 10px 12px;
  border-radius: 8px;
  background: light-dark(#f5f5f5, #1e1e1e);
}

@media (max-width: 820px) {
  .preview {
    display: block;
    padding: 0;
  }

  .preview iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .preview aside {
    width: 100%;
    max-height: none;
    border-radius: 0;
  }
}
