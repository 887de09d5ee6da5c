/* Plain and dark on purpose, so that nobody takes these for screens of the app. */
.system-screen {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 22px 20px 28px;
  border: 0;
  border-radius: 22px 22px 0 0;
  background: #1c1c1e;
  color: #fff;
  font:
    16px/1.35 system-ui,
    sans-serif;
}
.system-screen::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-screen form {
  display: grid;
  gap: 12px;
}
.system-screen h2,
.system-screen p {
  margin: 0;
  overflow-wrap: anywhere;
}
.system-screen h2 {
  font-size: 17px;
  text-align: center;
}
.system-screen small {
  display: block;
  color: #c7c7cc;
  font-size: 14px;
  font-weight: 400;
}
.system-screen canvas {
  width: 100%;
  border-radius: 12px;
}
.system-screen button {
  min-height: 48px;
  padding: 10px 16px;
  border: 0;
  border-radius: 12px;
  background: #333336;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.system-screen button:focus-visible {
  outline-color: #fff;
}
.system-screen .main,
.system-screen .bubble {
  background: #0a66d6;
}
.system-screen .row {
  text-align: left;
}
.system-screen .bubble {
  margin-left: 32px;
  padding: 10px 14px;
  border-radius: 18px 18px 4px;
  white-space: pre-wrap;
}
.system-screen .number {
  padding: 16px 0;
  font-size: 30px;
  text-align: center;
}
