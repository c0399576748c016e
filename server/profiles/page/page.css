* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--ink);
  font:
    400 100%/1.45 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body {
  max-width: 30rem;
  margin: auto;
  padding: 16px;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
a:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}
ul {
  display: grid;
  list-style: none;
}
main svg {
  flex: none;
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  margin-top: 12px;
  font-size: min(1.65rem, 4vw + 0.6rem);
  line-height: 1.25;
}
h2 {
  margin: 24px 4px 10px;
  font-size: 1.125rem;
}
.accent {
  background: var(--accent-wash);
  color: var(--on-accent);
}
.coral {
  background: var(--coral-wash);
  color: var(--on-accent);
}
.blue {
  background: var(--blue-wash);
  color: var(--on-accent);
}
.mint {
  background: var(--mint-wash);
  color: var(--on-accent);
}
.plain {
  border: 1.5px solid var(--line);
  background: var(--card);
}
.card {
  padding: 36px 28px 32px;
  border-radius: 32px;
  outline: 2px dashed color-mix(in srgb, var(--paper) 65%, transparent);
  outline-offset: -11px;
  background: var(--sunset-wash);
  color: var(--on-accent);
  text-align: center;
  text-wrap: balance;
}
.avatar,
.cover {
  display: grid;
  place-items: center;
  object-fit: cover;
  font-size: 44px;
  font-weight: 700;
}
.avatar {
  width: 104px;
  height: 104px;
  margin: auto;
  border: 4px solid var(--paper);
  border-radius: 35px;
}
.username {
  font-weight: 700;
}
.bio {
  margin-top: 14px;
  font-size: 0.95rem;
  white-space: pre-line;
  unicode-bidi: plaintext;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 14px;
}
.button {
  display: flex;
  flex: 1 1 9.5rem;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  border-radius: 18px;
  font-weight: 700;
}
.in-app {
  display: none;
  margin-bottom: -12px;
  padding: 14px;
  color: var(--accent-ink);
  font-size: 0.875rem;
  text-align: center;
}
@media (pointer: coarse) {
  .in-app {
    display: block;
  }
}
.socials {
  grid-template-columns: 100%;
  gap: 8px;
}
.socials a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 54px;
  padding: 8px 16px;
  border-radius: 16px;
  font-size: 0.95rem;
}
.socials b {
  flex: none;
}
.socials span {
  flex: 1;
  color: var(--quiet);
  text-align: end;
}
.socials svg {
  color: var(--accent-ink);
}
.builds {
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 10px;
}
.builds li {
  display: flex;
  flex-direction: column;
  padding: 6px 6px 12px;
  border-radius: 24px;
}
.cover {
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 10px;
  border-radius: 18px;
}
.builds h3,
.builds p,
.progress {
  padding: 0 8px;
}
.builds h3 {
  font-size: 1rem;
  line-height: 1.3;
}
.builds p,
.progress {
  color: var(--quiet);
  font-size: 0.8rem;
}
.progress {
  display: grid;
  gap: 4px;
  margin-top: auto;
  padding-top: 10px;
}
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--chip);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent-wash);
}
progress::-moz-progress-bar {
  background: var(--accent-wash);
}
footer svg {
  width: 56px;
}
footer a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 20px;
  padding: 12px;
  color: var(--quiet);
  font-size: 0.8rem;
}
footer b {
  display: block;
  color: var(--accent-ink);
  font-size: 0.95rem;
}
