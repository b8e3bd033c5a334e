import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { SegmentedControl, type SegmentOption } from '../../../components/common/SegmentedControl';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTheme } from '../../../styles/ThemeProvider';
import type { ThemeName } from '../../../styles/theme';
import { setTheme } from '../../../sync/profileWrites';

const THEME_OPTIONS: SegmentOption<ThemeName>[] = [
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
];
const TEXT_ONLY_OPTIONS = THEME_OPTIONS.map(({ value, label }) => ({ value, label }));

export function ThemeRow() {
  const { name: themeName } = useTheme();
  const runLocalWrite = useLocalWrite();
  const options = useIsNarrowWindow() ? TEXT_ONLY_OPTIONS : THEME_OPTIONS;

  return (
    <PreferenceRow
      icon="theme-light-dark"
      title="Theme"
      trailing={
        <SegmentedControl
          isCompact
          label="Theme"
          onChange={name => void runLocalWrite(setTheme(name))}
          options={options}
          value={themeName}
        />
      }
    />
  );
}
