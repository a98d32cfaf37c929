// The library's own mock: its sheet opens only after a native layout pass. Playwright runs the real one.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

afterEach(() => {
  jest.clearAllTimers();
});
