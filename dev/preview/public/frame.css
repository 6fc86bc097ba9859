:root {
  color-scheme: light dark;
  color: light-dark(#1a1f29, #e8ebf0);
  font: 14px/1.4 Inter;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#d9dee5, #07090b);
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

#controls-toggle {
  position: fixed;
  top: 2px;
  min-height: 0;
  padding: 1px 12px;
  border-radius: 9px;
  font-size: 11px;
}
#controls {
  width: 370px;
  max-width: 92vw;
  max-height: min(844px, 100dvh - 32px);
  box-sizing: border-box;
  padding: 20px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#fff, #1c2128);
  color: inherit;
}
#controls::backdrop {
  background: #0008;
}

@media (min-width: 600px) {
  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 44px);
    border: 10px solid #2e353f;
    border-radius: 24px;
  }
}
@media (min-width: 800px) {
  #controls-toggle {
    display: none;
  }
  #controls {
    position: static;
    display: block;
    margin: 0;
  }
}

h1 {
  margin: 0 0 12px;
  font-size: 18px;
}
h2 {
  margin: 18px 0 6px;
  color: light-dark(#5c6675, #a0a9b6);
  font-size: 13px;
}
p {
  margin: 4px 0;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
button {
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e3eefb, #1b3250);
  color: light-dark(#1565c0, #8abcf7);
  font: 600 13px Inter;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
select,
input {
  font: inherit;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 6px 0;
}
