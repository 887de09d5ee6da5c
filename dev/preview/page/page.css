@font-face {
  font-family: "Golos Text";
  src: url("@expo-google-fonts/golos-text/400Regular/GolosText_400Regular.ttf");
}
@font-face {
  font-family: "Golos Text";
  font-weight: 600;
  src: url("@expo-google-fonts/golos-text/600SemiBold/GolosText_600SemiBold.ttf");
}

:root {
  --ink: #1f2230;
  --muted: #4f5366;
  --action: #2a2d3c;
  --hairline: rgb(31 34 48 / 10%);
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}
body {
  background:
    radial-gradient(60% 60% at 0 0, #f8dec0aa, transparent),
    radial-gradient(60% 60% at 100% 100%, #c2dcebaa, transparent), #f1f1f3;
  color: var(--ink);
  font:
    16px/22px "Golos Text",
    sans-serif;
}
main {
  display: flex;
  min-height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  padding: 16px;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  overflow: hidden;
  border: 10px solid #16171f;
  border-radius: 44px;
  background: #f8f5f1;
  box-shadow:
    0 0 0 2px #4a4d5e,
    0 30px 60px -20px rgb(52 50 84 / 55%);
}
iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100dvh - 52px, 844px);
  border: 0;
}
.away {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: end center;
  padding: 48px;
  background: rgb(22 23 31 / 65%);
  color: #fff;
  font-size: 20px;
  font-weight: 600;
}

.switches {
  display: grid;
  flex: 0 1 520px;
  gap: 18px;
}
header {
  padding-left: 76px;
  background: url("../../../assets/splash.png") 0 0 / 60px no-repeat;
}
h1 {
  margin-bottom: 4px;
  font-size: 30px;
  font-weight: 600;
  letter-spacing: -0.7px;
  line-height: 35px;
}
p {
  color: var(--muted);
  font-size: 14px;
  line-height: 19px;
}
a {
  color: var(--ink);
  font-weight: 600;
}
h2,
.kicker {
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1.3px;
  line-height: 16px;
  text-transform: uppercase;
}
h2 {
  margin: 0 0 8px 4px;
}

.card {
  padding: 2px 18px;
  border: 1px solid rgb(255 255 255 / 85%);
  border-radius: 26px;
  background: rgb(255 255 255 / 58%);
  box-shadow: 0 8px 20px -6px rgb(52 50 84 / 16%);
}
.row,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row {
  min-height: 60px;
  padding: 8px 0;
}
.row + .row {
  border-top: 1px solid var(--hairline);
}
.row > span {
  flex: auto;
  font-weight: 600;
}
.row.controls {
  padding: 14px 0;
}
.row > p {
  width: 100%;
  margin-top: 4px;
}

button {
  min-height: 40px;
  padding: 0 14px;
  border: 1px solid var(--hairline);
  border-radius: 999px;
  background: #fff;
  color: inherit;
  font: 600 14px "Golos Text";
  cursor: pointer;
}
button:hover {
  border-color: var(--muted);
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: rgb(31 34 48 / 7%);
}
.segments button {
  border-color: transparent;
  background: none;
  color: var(--muted);
}
.segments [aria-pressed="true"] {
  background: var(--action);
  color: #fff;
}
[role="switch"] {
  width: 52px;
  height: 32px;
  appearance: none;
  border-radius: 999px;
  background: radial-gradient(circle, #fff 12px, transparent 13px) 0 / 32px no-repeat #8a8d9c;
  cursor: pointer;
  transition: background 0.15s;
}
[role="switch"]:checked {
  background-color: var(--action);
  background-position: 100%;
}

@media (width < 880px) {
  main {
    flex-direction: column;
  }
  .phone {
    position: relative;
    top: 0;
  }
  .switches {
    flex: none;
    width: min(100%, 520px);
  }
}
@media (width < 480px) {
  main {
    padding: 0;
  }
  .phone {
    width: 100%;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  /* Short of the full height, so that there is something outside the app to scroll the page by. */
  iframe {
    width: 100%;
    height: calc(100dvh - 56px);
  }
  .switches {
    padding: 0 16px 32px;
  }
}
