.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  background: #e8dfd5;
  color: #211a15;
  color-scheme: light;
  font-size: 14px;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #211a15;
    border-radius: 52px;
    background: #211a15;
    box-shadow: 0 24px 60px #211a1540;
  }
}

.device-controls {
  width: 300px;
  padding: 20px 24px 8px;
  border-radius: 24px;
  background: #fffdfb;
  accent-color: #b53c10;

  h1 {
    margin: 0 0 8px;
    font-size: 18px;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
    border-bottom: 1px solid #eae2d8;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
  }

  form {
    display: flex;
    gap: 8px;
    margin-top: 16px;
  }

  select,
  button,
  input[name='link'] {
    min-width: 0;
    padding: 8px 10px;
    border: 1px solid #928576;
    border-radius: 10px;
    background: white;
    font: inherit;
  }

  button {
    flex: none;
    border-color: transparent;
    background: #ff7f50;
    font-weight: 600;
  }

  ul {
    padding: 0;
    color: #5f5449;
    font-size: 12px;
    list-style: none;
    overflow-wrap: anywhere;
  }

  li {
    margin-bottom: 8px;
  }
}
