/* The poster is 816 × 1056 units, and keeps its light colors in the dark scheme. */

.poster {
  container-type: inline-size;
  aspect-ratio: 816 / 1056;
  overflow: hidden;
  background: #ffffff;
  box-shadow: var(--card-shadow);
  color: #2a1633;
  line-height: 1.15;
  text-align: center;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  --unit: calc(100cqw / 816);
}
.poster-artwork {
  position: relative;
  height: calc(720 * var(--unit));
  margin: calc(40 * var(--unit)) calc(40 * var(--unit)) 0;
  overflow: hidden;
  border-radius: calc(32 * var(--unit));
  background: #1f1136;
  color: #fff6ee;
  font-family: var(--title-font);
  font-weight: 700;
}
.poster-artwork > * {
  position: absolute;
  left: 0;
  width: 100%;
}
.poster-brand {
  top: calc(34 * var(--unit));
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.4em;
  font-size: calc(30 * var(--unit));
}
.poster-brand img {
  width: 1.5em;
}
.poster-slogan {
  top: calc(96 * var(--unit));
  font-size: calc(62 * var(--unit));
  letter-spacing: -0.02em;
}
.poster-slogan span {
  color: var(--accent);
}
.poster-qr-code {
  top: calc(399 * var(--unit));
  left: calc(228 * var(--unit));
  width: calc(280 * var(--unit));
}
.poster-qr-code svg {
  display: block;
  border-radius: calc(18 * var(--unit));
}
.poster-details {
  height: calc(272 * var(--unit));
  display: grid;
  align-content: center;
  justify-items: center;
  gap: calc(8 * var(--unit));
  padding-inline: calc(40 * var(--unit));
}
.poster-details h2,
.poster-facts {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  line-height: 1.2;
}
.poster-details h2 {
  font-size: calc(50 * var(--unit));
}
.poster-details h2.long {
  font-size: calc(32 * var(--unit));
}
.poster-facts {
  font-size: calc(26 * var(--unit));
  font-weight: 700;
}
.poster-facts span {
  color: #5b3fc9;
}
.poster-hint {
  margin-top: calc(10 * var(--unit));
  color: #6a5668;
  font-size: calc(23 * var(--unit));
}
.poster-url {
  padding: 0.4em 1.1em;
  border-radius: 999px;
  background: var(--accent);
  font-size: calc(30 * var(--unit));
  font-weight: 700;
}

@page {
  size: portrait;
  margin: 0;
}
@media print {
  body {
    display: block;
    min-height: 0;
    padding: 0;
    background: #ffffff;
  }
  header,
  .heading,
  .footer-links {
    display: none;
  }
  /* At this width it fits both A4, which is narrower, and Letter, which is shorter. */
  .poster {
    width: min(100%, 208mm);
    margin-inline: auto;
    box-shadow: none;
    break-inside: avoid;
  }
}
