const useReducedMotion = jest.spyOn(
  jest.requireMock<{ useReducedMotion: () => boolean }>('react-native-reanimated'),
  'useReducedMotion',
);

/** Sets the system's reduce-motion setting until the end of the test. */
export function setReducedMotion(isReduced: boolean): void {
  useReducedMotion.mockReturnValue(isReduced);
}

afterEach(() => setReducedMotion(false));
