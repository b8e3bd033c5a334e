/* The colours are the app's tokens of the same names. */
:root {
  --accent-fg: #b53c10;
  --accent-fill: #ff7f50;
  --bg-elevated: #ffffff;
  --bg-page: #f5f0ea;
  --fg-default: #211a15;
  --fg-on-accent: #2a1006;
  --fg-secondary: #5f5449;
  --historical-fg: #6a45be;
  --map-land: #f1ebe2;
  --map-local-road: #fcfaf6;
  --map-main-road: #ffffff;
  --map-park: #d5e6c8;
  --map-water: #bbdae8;
  --place-fg: #0a6f66;
  --stroke-marker: #ffffff;
  --stroke-subtle: #eae2d8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent-fg: #ffa07c;
    --accent-fill: #ff8f66;
    --bg-elevated: #211d1a;
    --bg-page: #14110f;
    --fg-default: #f6f0e9;
    --fg-secondary: #c6bbaf;
    --historical-fg: #bea6f7;
    --map-land: #12100e;
    --map-local-road: #1f1b18;
    --map-main-road: #2c2723;
    --map-park: #17261b;
    --map-water: #13283a;
    --place-fg: #62d2c3;
    --stroke-marker: #f6f0e9;
    --stroke-subtle: #38322c;
  }
}

* {
  margin: 0;
}

body {
  display: grid;
  min-height: 100dvh;
  background: var(--bg-page);
  color: var(--fg-secondary);
  font: 1rem/1.5 -apple-system, Inter, Roboto, 'Segoe UI', sans-serif;
}

main {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

svg {
  flex: 1 0 min(18rem, 38dvh);
  width: 100%;
  min-height: 0;
  background: var(--map-land);
}

section {
  display: grid;
  gap: 0.5rem;
  margin-top: -28px;
  padding: 2rem 1.5rem;
  border-radius: 28px 28px 0 0;
  background: var(--bg-elevated);
  text-align: center;
  text-wrap: balance;
}

.brand {
  color: var(--accent-fg);
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

h1 {
  color: var(--fg-default);
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.2;
}

a {
  margin: 1rem 0 0.5rem;
  padding: 0.875rem;
  border-radius: 16px;
  outline-offset: 3px;
  background: var(--accent-fill);
  color: var(--fg-on-accent);
  font-weight: 600;
  text-decoration: none;
}

a:active {
  opacity: 0.85;
}

@media (min-width: 32rem) {
  main {
    width: 26rem;
    margin: auto;
    border: 1px solid var(--stroke-subtle);
    border-radius: 28px;
    box-shadow: 0 10px 30px rgb(33 26 21 / 12%);
  }
}
