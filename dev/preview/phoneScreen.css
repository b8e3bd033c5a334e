@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 50px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* The smallest phones have a home button and no notch. */
@media (width < 375px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
body > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

body {
  margin: 0;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

#root,
#root :is([dir], input, textarea) {
  font-family: Inter, system-ui, sans-serif;
}

* {
  scrollbar-width: none;
}

#root :is(input, textarea)[dir] {
  outline: none;
}

textarea {
  field-sizing: content;
}

.cached-image,
.map-overlay,
#root .map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.cached-image.cover {
  object-fit: cover;
}

.cached-image.contain {
  object-fit: contain;
}

.map {
  isolation: isolate;
  user-select: none;

  canvas {
    z-index: -2;
    outline: none;
  }
}

.map-overlay {
  z-index: -1;
}

.map-overlay,
.map-credit,
.map[data-interactive='false'],
.maplibregl-marker[role='img'] {
  pointer-events: none;
}

.map-credit {
  position: absolute;
  padding: 4px 10px;
  font-size: 9px;

  &::before {
    content: '© OpenStreetMap contributors';
  }
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6) 0 calc(var(--inset-top) * 0.8);
  color: black;

  [data-status-bar='light-content'] & {
    color: white;
  }

  &::before {
    content: '9:41';
    flex: 1;
    font-size: min(15px, var(--inset-top) * 0.6);
    font-weight: 600;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-notice {
  margin: 0 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #3a3a3c;
  color: white;
  font-size: 13px;
  overflow-wrap: anywhere;
  animation: fade-out 200ms 4s forwards;

  &::before {
    content: attr(data-text);
  }
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}
