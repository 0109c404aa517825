@font-face {
  font-family: 'DMSans-Regular';
  src: url('/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: 'DMSans-Medium';
  src: url('/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: 'DMSans-Bold';
  src: url('/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  --backdrop: #dfe5da;
  --surface: #ffffff;
  --border: #d5dcd1;
  --text: #131313;
  --text-muted: #545f55;
  --accent: #415d43;
  --destructive: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #262b26;
    --surface: #2a2a2a;
    --border: #444944;
    --text: #f2f4f0;
    --text-muted: #aeb5ad;
    --accent: #8fb594;
    --destructive: #ff9a91;
  }
}

/* A phone has no permanent scroll bars. */
* {
  scrollbar-width: none;
}
html,
body,
#root {
  height: 100%;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  margin: 0;
  overflow: hidden;
  background: var(--backdrop);
}
#root {
  display: flex;
  width: 100%;
  background: #415d43;
}
#status {
  margin: auto;
  padding: 16px;
  color: #ffffff;
  font: 15px 'DMSans-Medium', sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#phone {
  width: 100%;
  height: 100%;
  border: 0;
}
@media (min-width: 601px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 6px #0b0d0b, 0 24px 64px rgb(0 0 0 / 30%);
  }
}

/* Stand-in for the system's confirmation dialog. */
.confirmation {
  box-sizing: border-box;
  width: 296px;
  padding: 24px 12px 8px;
  outline: none;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  overflow-wrap: anywhere;
}
.confirmation::backdrop {
  background: rgb(0 0 0 / 50%);
}
.confirmation h2 {
  margin: 0 12px 8px;
  font: 18px/24px 'DMSans-Bold';
}
.confirmation p {
  margin: 0 12px 12px;
  color: var(--text-muted);
  font: 14px/20px 'DMSans-Regular';
  white-space: pre-line;
}
.confirmation form {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}
.confirmation button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 24px;
  background: none;
  color: var(--accent);
  font: 15px 'DMSans-Bold';
  cursor: pointer;
}
.confirmation button:active {
  background: var(--border);
}
.confirmation button.destructive {
  color: var(--destructive);
}

/* Stand-in for the system's date and time picker. */
.date-input {
  align-self: center;
  margin: 16px;
  padding: 12px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: none;
  color: var(--text);
  font: 20px 'DMSans-Medium';
}
.date-input:invalid {
  border-color: var(--destructive);
}
