/* The colours mirror the app's tokens in src/theme/colors.ts. */
:root {
  --gradient: linear-gradient(135deg, #a9e59b, #e4f5d9 50%, #ffdcc6);
  --surface: #ffffff;
  --surface-muted: #f0f1f0;
  --border: #e1e3e2;
  --border-strong: #757777;
  --text: #191c1c;
  --text-secondary: #454747;
  --text-muted: #5c5f5e;
  --primary: #296c24;
  --on-primary: #ffffff;
  --primary-container: #ddf3d5;
  --on-primary-container: #0a530c;
  --error: #ba1a1a;
  --error-container: #ffdad6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: linear-gradient(135deg, #21451e, #4f2500);
    --surface: #2e3131;
    --surface-muted: #454747;
    --border: #454747;
    --border-strong: #aaabab;
    --text: #e1e3e2;
    --text-secondary: #c5c7c6;
    --text-muted: #c5c7c6;
    --primary: #90d882;
    --on-primary: #003a03;
    --primary-container: #21451e;
    --on-primary-container: #abf59b;
    --error: #ffb4ab;
    --error-container: #690005;
  }
}

* { box-sizing: border-box; }

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--gradient) top / 100% 16rem no-repeat var(--surface);
  color: var(--text);
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: clamp(16px, 6vh, 56px) 0;
  color: var(--on-primary-container);
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.brand-mark { width: 56px; height: 56px; padding: 9px; border-radius: 18px; background: #296c24; color: #ffffff; }
.brand-mark svg { display: block; }

.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  width: 100%;
  padding: 32px 20px max(12px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}

main { flex: 1; }
h1 { margin: 0 0 8px; font-size: 1.75rem; font-weight: 800; letter-spacing: -0.02em; line-height: 1.2; text-align: center; }
h2 { margin: 32px 0 8px; font-size: 1.25rem; line-height: 1.4; }
p, ul, ol { margin: 0 0 12px; color: var(--text-secondary); }
ul, ol { padding-left: 24px; }
li + li { margin-top: 8px; }
strong { color: var(--text); }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.lead { margin-bottom: 24px; text-align: center; }
.muted { color: var(--text-muted); font-size: 0.875rem; }
.centered { text-align: center; }

.pill, .notice { background: var(--primary-container); color: var(--on-primary-container); font-size: 0.875rem; }
.pill { display: inline-block; padding: 4px 12px; border-radius: 999px; font-weight: 600; }
.notice { margin-bottom: 20px; padding: 12px 16px; border-radius: 14px; }
.notice.error { background: var(--error-container); color: var(--error); }
.photo { display: block; width: 100%; margin-bottom: 20px; border-radius: 18px; aspect-ratio: 16 / 9; object-fit: cover; }

label { display: block; margin-bottom: 8px; font-size: 0.875rem; font-weight: 600; }

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

input::placeholder { color: var(--text-muted); }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid="true"] { border-color: var(--error); outline-color: var(--error); }
.field-error { margin: 8px 0 0; color: var(--error); font-size: 0.875rem; }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin: 20px 0 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.tinted { margin-top: 12px; background: var(--primary-container); color: var(--on-primary-container); }
.button.text { min-height: 44px; margin: 0; background: none; color: var(--primary); }
.button:active, .button:disabled { opacity: 0.7; }

footer { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 20px; font-size: 0.8125rem; line-height: 20px; }
footer a { min-width: 44px; padding: 12px 6px; color: var(--text-muted); }

.document .brand { padding: 20px 0; }
.document h1, .document .lead { text-align: left; }

@media (min-width: 600px) {
  body { background-size: cover; }
  .panel { flex: none; max-width: 28rem; margin-bottom: 48px; padding: 40px 40px 20px; border-radius: 24px; }
  .document .panel { max-width: min(44rem, 92vw); }
}
