import type { SystemAppearance } from '../../src/services/system';

export class FakeSystemAppearance implements SystemAppearance {
  colorScheme: 'dark' | 'light' | null = null;

  setColorScheme(colorScheme: 'dark' | 'light') {
    this.colorScheme = colorScheme;
  }
}
