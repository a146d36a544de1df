.preview-page {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  padding: 24px;
  overflow: auto;
  color: #1c1917;
  font:
    14px system-ui,
    sans-serif;
  background: #ddd8cf;

  & iframe {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100%);
    border: 8px solid #1c1917;
    border-radius: 32px;
  }

  & aside,
  & fieldset {
    display: grid;
    gap: 10px;
    align-content: start;
  }

  & h1,
  & legend {
    font-weight: 700;
  }

  & fieldset {
    width: 320px;
    padding: 12px;
    border: 1px solid #b3aba1;
    border-radius: 12px;
  }

  & label {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
  }

  & button,
  & select {
    padding: 6px 10px;
    background: #fff;
    border-radius: 8px;
  }
}
