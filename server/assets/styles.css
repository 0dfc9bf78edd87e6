/* The fonts are Latin subsets of those in the app's assets/fonts. Other scripts use the fallbacks. */
@font-face {
  font-family: Figtree;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/figtree-500.woff2') format('woff2');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/figtree-700.woff2') format('woff2');
}
@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/fraunces-700.woff2') format('woff2');
}

/* Design tokens, named as in the app's constants/theme.ts */

:root {
  color-scheme: light dark;
  --background: #fff6ee;
  --surface: #ffffff;
  --gradient-start: #ffe2b8;
  --gradient-end: #ffd9dc;
  --border: #efddd2;
  --border-strong: #94808c;
  --text-primary: #2a1633;
  --text-secondary: #6a5668;
  --primary: #3d1a4b;
  --on-primary: #fff6ee;
  --accent: #ffc45e;
  --on-accent: #2a1633;
  --on-accent-container: #7a4a00;
  --event-accent: #5b3fc9;
  --event-container: #efe9ff;
  --success: #176b4b;
  --success-container: #dff4e8;
  --danger: #b81d45;
  --danger-container: #ffe8ec;
  --on-danger: #ffffff;
  --card-shadow: 0 6px 18px #a0522d17;
  --title-font: Fraunces, Georgia, serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a0f24;
    --surface: #281936;
    --gradient-start: #552a3c;
    --gradient-end: #33205c;
    --border: #412e52;
    --border-strong: #8f7ba0;
    --text-primary: #fff3e8;
    --text-secondary: #c6b3cb;
    --primary: #ffc45e;
    --on-primary: #2a1633;
    --on-accent-container: #ffd68c;
    --event-accent: #bda9ff;
    --event-container: #362860;
    --success: #7bdcae;
    --success-container: #1d3b39;
    --danger: #ff93a9;
    --danger-container: #4b1c37;
    --on-danger: #1a0f24;
    --card-shadow: 0 6px 18px #00000040;
  }
}

/* Text */

* {
  box-sizing: border-box;
  margin: 0;
}
h1,
h2 {
  font-family: var(--title-font);
  font-weight: 700;
}
h1 {
  font-size: 1.625rem;
  line-height: 2rem;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.4375rem;
  letter-spacing: -0.01em;
}
a,
strong {
  color: var(--text-primary);
  font-weight: 700;
}
a {
  text-underline-offset: 2px;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.secondary {
  color: var(--text-secondary);
}
.text-link {
  align-self: center;
  padding: 11px;
  font-size: 1rem;
}
.footnote {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.125rem;
  text-align: center;
  text-wrap: balance;
}

/* Layout */

body {
  min-height: 100dvh;
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 32rem);
  justify-content: center;
  gap: 20px;
  padding: 12px 16px;
  background:
    linear-gradient(transparent, var(--background)) top / 100% 230px no-repeat,
    linear-gradient(to right, var(--gradient-start), var(--gradient-end)) top / 100% 230px no-repeat,
    var(--background);
  color: var(--text-primary);
  font:
    500 0.9375rem/1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.brand {
  width: fit-content;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 14px 6px 10px;
  border-radius: 999px;
  background: var(--surface);
  font: 700 1rem var(--title-font);
}
.footer-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
.footer-links a {
  padding: 13px 10px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
.heading {
  display: flex;
  align-items: center;
  gap: 12px;
}
.arch {
  flex: none;
  align-self: flex-start;
  width: 56px;
  height: 66px;
  display: grid;
  place-items: center;
  padding-top: 6px;
  border-radius: 28px 28px 10px 10px;
  background: linear-gradient(#3d1a4b, #8c3566);
  color: var(--accent);
  font-size: 26px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}
.prose {
  gap: 10px;
  padding: 20px;
  line-height: 1.5;
}
.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: min(6vh, 48px) 8px 8px;
  text-align: center;
  text-wrap: balance;
}
.message img {
  width: min(240px, 30vh);
  height: auto;
  margin-bottom: 12px;
}

/* Icons */

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentColor;
}
.icon-list {
  gap: 0;
  padding-block: 4px;
  list-style: none;
}
.icon-list li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 11px;
}
.icon-list li + li {
  border-top: 1px solid var(--border);
}
.icon-list strong {
  font-size: 1rem;
}
.icon-list p {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.icon-tile {
  flex: none;
  width: 40px;
  height: 40px;
  display: grid;
  place-items: center;
  border-radius: 30%;
  font-size: 20px;
}
.tone-event {
  background: var(--event-container);
  color: var(--event-accent);
}
.tone-success {
  background: var(--success-container);
  color: var(--success);
}
.tone-danger {
  background: var(--danger-container);
  color: var(--danger);
}

/* Forms */

.field,
fieldset {
  display: grid;
  gap: 6px;
}
.field label,
legend {
  font-size: 0.875rem;
  font-weight: 700;
}
.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* Safari on iOS zooms in on an input with smaller text. */
  font-size: 1rem;
  outline-offset: -1px;
}
.field input::placeholder {
  color: var(--text-secondary);
}
.field input[aria-invalid='true'] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}
.field input[autocomplete='one-time-code'] {
  min-height: 60px;
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 6px;
}
.segments {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border-strong);
  border-radius: 26px;
}
.segments label {
  position: relative;
  flex: 1;
  display: grid;
}
.segments input {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 22px;
  background: none;
  appearance: none;
  cursor: pointer;
}
.segments span {
  min-height: 44px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding-inline: 4px;
  border-radius: 22px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 700;
}
.segments :checked + span {
  /* Forced colors remove the background, and draw this outline. */
  outline: 1px solid transparent;
  background: var(--primary);
  color: var(--on-primary);
}
.checkbox {
  min-height: 44px;
  display: flex;
  align-items: center;
  gap: 12px;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  display: grid;
  place-content: center;
  border: 1.5px solid var(--border-strong);
  border-radius: 7px;
  background: var(--surface);
  appearance: none;
}
.checkbox input:checked {
  border-color: var(--primary);
  background: var(--primary);
}
.checkbox input:checked::before {
  content: '';
  width: 5px;
  height: 11px;
  border: solid var(--on-primary);
  border-width: 0 2px 2px 0;
  transform: translateY(-1.5px) rotate(45deg);
}
.field-error,
.notice {
  display: flex;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.field-error {
  color: var(--danger);
}
.notice {
  gap: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  font-size: 0.875rem;
}
.field-error .icon,
.notice .icon,
.button .icon {
  font-size: 1.1875rem;
}
.button {
  min-height: 52px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 999px;
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  scale: 0.97;
}
.button-filled {
  background: var(--primary);
  color: var(--on-primary);
}
.button-outlined {
  border-color: var(--border-strong);
  background: var(--surface);
  color: var(--text-primary);
}
.button-danger {
  background: var(--danger);
  color: var(--on-danger);
}
@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 100ms;
  }
}
