@import 'pretendard/dist/web/variable/pretendardvariable.css';

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #17181c);
  --muted: light-dark(#f5f6f8, #1f2126);
  --hairline: light-dark(#e3e4e8, #2c2f35);
  --body: light-dark(#1a1a1a, #f2f3f5);
  --secondary: light-dark(#646b78, #9ba1aa);
  --accent: light-dark(#c23a08, #ff7c4c);
  --accent-tint: light-dark(#fff1ec, #3a2318);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--body);
  font:
    15px/1.45 'Pretendard Variable',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: break-word;
}

header {
  border-bottom: 1px solid var(--hairline);
  padding: 8px 20px;
}
header nav {
  flex: 1 1 280px;
  gap: 0;
}
header nav a {
  border-radius: 22px;
  color: var(--secondary);
  font-weight: 600;
  padding: 11px 14px;
  text-decoration: none;
}
header nav a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  margin: auto;
  max-width: 1200px;
  padding: 24px 20px 48px;
}
main.narrow {
  max-width: 420px;
  padding-top: 15vh;
}

h1 {
  font-size: 28px;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  font-weight: 800;
}
a {
  color: var(--accent);
}
small,
.hint {
  color: var(--secondary);
  display: block;
}

.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
}
.row.fields {
  align-items: end;
}
.panel {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  padding: 16px;
}

label {
  display: grid;
  font-size: 14px;
  font-weight: 600;
  gap: 4px;
  max-width: 100%;
}
input,
select,
button {
  background: var(--muted);
  border: 1px solid var(--hairline);
  border-radius: 12px;
  color: inherit;
  font: inherit;
  font-weight: 400;
  max-width: 100%;
  min-height: 44px;
  min-width: 0;
  padding: 8px 14px;
}
input[type='number'] {
  width: 150px;
}
input[type='checkbox'] {
  accent-color: var(--accent);
  width: 24px;
}
button {
  cursor: pointer;
  font-weight: 600;
  white-space: nowrap;
}
button[type='submit'] {
  background: var(--accent);
  border: 0;
  color: var(--surface);
}
button:disabled {
  cursor: default;
  opacity: 0.4;
}

.table {
  overflow-x: auto;
}
table {
  border-collapse: collapse;
  width: 100%;
}
th,
td {
  border-bottom: 1px solid var(--hairline);
  padding: 8px 16px 8px 0;
  text-align: left;
}
th {
  color: var(--secondary);
  font-size: 13px;
}
time {
  white-space: nowrap;
}
summary {
  cursor: pointer;
  padding: 4px 0;
}
.verbatim {
  max-width: 60ch;
  min-width: 16ch;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.notice {
  border-radius: 12px;
  padding: 12px;
}
.tag {
  border-radius: 12px;
  font-size: 13px;
  font-weight: 600;
  padding: 2px 10px;
  white-space: nowrap;
}
.neutral {
  background: var(--muted);
  color: var(--secondary);
}
.attention {
  background: var(--accent-tint);
  color: var(--accent);
}
.good {
  background: light-dark(#e9f7f0, #172e23);
  color: light-dark(#187a47, #3dbf7c);
}
.bad {
  background: light-dark(#fdeded, #391d20);
  color: light-dark(#c62a30, #f7787c);
}
