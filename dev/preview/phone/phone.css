:root {
  --inset-top: 47px;
  --inset-bottom: 28px;
  color-scheme: light dark;
  background: light-dark(#fff, #000);
}

/* The smallest phones have a short status bar and a physical home button. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

svg {
  user-select: none;
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
  transition: none !important;
}

body > aside > * {
  position: fixed;
  z-index: 10000;
  box-sizing: border-box;
  border: 0;
  font: 15px NotoSans-Regular;
}

/* The blend mode keeps both bars visible whichever theme the user has picked in the app. */
.status-bar,
.home-bar {
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 7% 0 9%;
  color: #fff;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
  font-family: NotoSans-Bold;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.splash-screen,
.lock-screen {
  inset: 0;
  width: 100%;
  display: grid;
  place-content: center;
  background: light-dark(#fff, #000);
}

.lock-screen {
  background: linear-gradient(#16301a, #000);
  color: #fff;
}

.lock-screen::before {
  content: attr(data-time);
  font-size: 72px;
}

.banner,
.unlock-prompt {
  width: calc(100% - 16px);
  display: grid;
  padding: 14px 16px;
  border-radius: 20px;
  background: light-dark(#f0f0f0, #333);
  box-shadow: 0 6px 24px #0006;
  color: light-dark(#111, #fff);
}

.banner {
  inset: var(--inset-top) 8px auto;
  text-align: left;
  text-decoration: none;
  animation: hide-banner 0.3s 6s forwards;
}

.lock-screen ~ .banner {
  animation: none;
}

.banner strong {
  display: flex;
  gap: 8px;
  font-family: NotoSans-Bold;
}

.banner-url {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@keyframes hide-banner {
  to {
    transform: translateY(-200%);
    visibility: hidden;
  }
}

.unlock-prompt {
  inset: auto 8px calc(var(--inset-bottom) + 8px);
  gap: 8px;
  text-align: center;
}

.unlock-prompt button {
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #1c1c1c);
  font: 16px NotoSans-Bold;
}
