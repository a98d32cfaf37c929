/* These rules override the inline styles of react-native-web and the slider, hence !important. */

.phone * {
  scrollbar-width: none;
}

.app :is(input, textarea) {
  outline: none;
  user-select: text;
}

/* Switch: a root with a track, a thumb and a hidden checkbox. */

.app div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
    background-color: var(--track) !important;
  }

  & > :nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 0 !important;
    background-color: #ffffff !important;
    box-shadow: 0 2px 5px rgb(0 0 0 / 0.2) !important;
  }

  &:has(> :checked) > :nth-child(1) {
    background-color: var(--accent) !important;
  }

  &:has(> :checked) > :nth-child(2) {
    left: 22px;
  }

  &:has(> :disabled) {
    opacity: 0.5;
  }
}

/* Slider: the minimum track, the thumb and the maximum track. */

.app [role='slider']:has(> :nth-child(3)) {
  min-height: 40px;
  cursor: pointer;

  & > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 0 -3.5px;
    border-radius: 50% !important;
    background-color: #ffffff !important;
    box-shadow:
      0 0 0 0.5px rgb(0 0 0 / 0.08),
      0 2px 6px rgb(0 0 0 / 0.22);
  }
}

/* A native modal screen: the iOS page sheet. The shadow is the dark area behind it. */

.app [data-testid='modal-screen'] {
  margin-top: calc(var(--inset-top) + 10px);
  overflow: hidden;
  border-radius: 24px 24px 0 0;
  box-shadow:
    0 -1px 0 var(--border),
    0 0 0 100vmax #000000;
}

.phone:has([data-testid='modal-screen']:not([style*='display: none'] *)) .status-bar {
  color: #ffffff;
}
