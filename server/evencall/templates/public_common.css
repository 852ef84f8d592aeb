{# A wall display cannot be scrolled, so its type has no minimum size. A window can be. #}
:root { --min-size: 12px; --detail-display: block; }
@media (display-mode: fullscreen), (aspect-ratio: 16/9), (aspect-ratio: 9/16), (min-width: 1900px), (min-height: 1900px) {
:root { --min-size: 0px; --detail-display: none; }
}
main { display: grid; gap: 1rem; }
em { color: var(--destructive); font-style: normal; }
.caption { color: var(--muted); font-size: 0.8125rem; }
h3 { color: var(--muted); font-size: 1em; font-weight: 400; }
.turns { display: grid; gap: 0.75em 1.5em; }
.name { font-weight: 700; line-height: 1.2; letter-spacing: -0.02em; }
.idle { color: var(--muted); }
.button { margin-top: 0.625rem; }
.turns .button { background: var(--background); color: var(--tint); }

