import { Platform } from 'react-native';

export const PLATFORM_NAMES = ['ios', 'android'] as const;

/** Sets `Platform.OS` for each test of the enclosing `describe` block. */
export function runTestsAs(platformName: (typeof PLATFORM_NAMES)[number]) {
  let replacement: jest.ReplaceProperty<unknown>;
  beforeEach(() => {
    replacement = jest.replaceProperty(Platform, 'OS', platformName);
  });
  afterEach(() => replacement.restore());
}
