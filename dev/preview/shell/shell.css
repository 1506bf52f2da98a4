body {
  margin: 0;
  background: #55595c;
}

.shell {
  height: 100vh;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.shell iframe {
  width: 390px;
  height: min(844px, 100vh - 24px);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 6px #1c1c1c,
    0 16px 48px #0008;
}

.control-panel {
  width: 216px;
  display: grid;
  gap: 16px;
  padding: 20px;
  border-radius: 16px;
  background: #1c1c1c;
  color: #fff;
  color-scheme: dark;
  accent-color: #62c268;
  font: 14px NotoSans-Regular;

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 4px;
    font-family: NotoSans-Bold;
  }

  label,
  form {
    min-height: 32px;
    display: flex;
    align-items: center;
    gap: 8px;
  }

  button,
  input[type='url'] {
    padding: 9px 12px;
    border: 0;
    border-radius: 10px;
    background: #363636;
    font: inherit;
  }

  input[type='url'] {
    width: 0;
    flex: 1;
    background: #000;
  }

  a {
    color: #62c268;
    text-align: center;
  }
}
