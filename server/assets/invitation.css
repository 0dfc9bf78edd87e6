/* The invitation page and the RSVP steps */

html {
  /* Keeps a focused control clear of .action-bar. */
  scroll-padding-bottom: 96px;
}
section:not([class]) > h2 {
  margin-bottom: 8px;
}
img.arch {
  padding: 0;
  object-fit: cover;
  object-position: 75%;
}

/* Cover */

body.has-cover {
  background: var(--background);
}
.has-cover header {
  position: relative;
  height: 194px;
  margin: -12px -16px -48px;
  padding: 12px 16px;
}
.cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: center 80%;
}
.has-cover .brand {
  position: relative;
}
.has-cover main {
  position: relative;
  gap: 14px;
  margin-inline: -16px;
  padding: 18px 16px 0;
  border-radius: 28px 28px 0 0;
  background: var(--background);
}

/* Event details */

.byline {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
}
.initial {
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: linear-gradient(#fbdcf0, #efb9e2);
  color: #7a1f63;
  font: 700 0.875rem/1.75rem var(--title-font);
  text-align: center;
  text-transform: uppercase;
}
.badge {
  flex: none;
  margin-left: auto;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
}
.icon-list .capacity {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
}
.availability {
  color: var(--event-accent);
  font-size: 0.875rem;
  font-weight: 700;
}
.availability.full {
  color: var(--on-accent-container);
}
.capacity-bar {
  width: 100%;
  display: grid;
  grid: 17px / auto-flow minmax(0, 25px);
  gap: 3px;
}
.capacity-bar:not(:has(:nth-child(18))) {
  grid-template-rows: 27px;
}
.capacity-bar:has(:nth-child(31)) {
  grid-template-rows: 17px 17px;
}
.capacity-bar span {
  border: 1px solid var(--border-strong);
  border-radius: 13px 13px 2px 2px;
}
.capacity-bar .filled {
  border-color: var(--event-accent);
  background: var(--event-accent);
}
.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.25rem, 1fr));
  gap: 12px min(14px, 2.5vw);
  padding: 0;
  list-style: none;
  font-size: 0.8125rem;
}
.steps img {
  display: block;
  width: 100%;
  height: auto;
  margin-bottom: 6px;
  border-radius: 18px;
}
.assignment {
  gap: 0;
  text-align: center;
}
.assignment h2 {
  font-size: 2.5rem;
  line-height: 1.3;
}
.description {
  white-space: pre-line;
}

/* Actions */

body:has(.action-bar) {
  padding-bottom: 5rem;
}
.action-bar {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  gap: 8px;
  padding: 10px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.action-bar .button {
  flex: auto;
  padding-inline: 10px;
}
.app-card {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 14px 12px;
  padding: 16px;
  border-radius: 24px;
  background: linear-gradient(to right, #552a3c, #33205c);
  color: #fff6ee;
  --primary: var(--accent);
  --on-primary: var(--on-accent);
}
.app-card img {
  border-radius: 16px;
}
.app-card .button {
  grid-column: 1 / -1;
}

/* RSVP form */

.consents {
  margin-bottom: -8px;
  padding-top: 6px;
  border-top: 1px solid var(--border);
}
.code-preview {
  display: grid;
  gap: 2px;
  text-align: center;
}
.code-digits {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-block: 4px 8px;
}
.code-digits span {
  width: 28px;
  height: 36px;
  border-radius: 14px 14px 5px 5px;
  background:
    radial-gradient(circle at 50% 55%, var(--on-accent) 3.5px, transparent 4px),
    linear-gradient(#ffe3a1, var(--accent));
}

@media (max-width: 359px) {
  .action-bar .icon,
  .segments .icon,
  .app-card img {
    display: none;
  }
}
@media (min-width: 34.0625rem) {
  .has-cover header {
    height: 260px;
    margin-top: 12px;
  }
  .cover {
    border-radius: 28px 28px 0 0;
  }
  .action-bar {
    bottom: 12px;
    max-width: 32rem;
    margin-inline: auto;
    padding: 10px;
    border: 1px solid var(--border);
    border-radius: 36px;
    box-shadow: var(--card-shadow);
  }
}
