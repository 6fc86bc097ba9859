/* The safe areas of a phone with a notch, or of a small phone with a home button. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (max-height: 670px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures this element's padding. A desktop browser reports 0. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* Otherwise a horizontal drag navigates the browser's history. */
  overscroll-behavior: none;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

#launch-status {
  margin: auto;
  padding: 24px;
  color: #5c6675;
  font: 15px Inter;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}
#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  color: #fff;
}
#status-bar::before {
  content: '9:41';
  font: 600 14px Inter;
}
#status-bar::after {
  content: 'signal_cellular_alt' 'wifi' 'battery_full';
  font: 16px MaterialIcons-Regular;
}
#home-indicator {
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #fff;
}

.camera {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  box-sizing: border-box;
  padding: calc(var(--inset-top) + 16px) 16px calc(var(--inset-bottom) + 16px);
  border: 0;
  background: #000;
  color: #fff;
  font: 500 15px Inter;
  text-align: center;
}
.camera div {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  margin: 20px 0;
}
.camera button {
  outline: none;
  min-height: 48px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.camera canvas {
  width: 100%;
  margin-bottom: 6px;
  border-radius: 8px;
}
